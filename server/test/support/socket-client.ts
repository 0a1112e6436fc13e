import { once } from 'node:events';

import { vi } from 'vitest';
import { WebSocket } from 'ws';

export const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

/** Opens `/events` and records the events that it receives. `closed` resolves to the close code. */
export async function openSocket(baseUrl, options) {
  const socket = new WebSocket(`${baseUrl}/events`, options);
  const events = [];
  socket.on('message', (frame) => events.push(JSON.parse(frame)));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    events,
    closed,
    sendEvent: (event) => socket.send(JSON.stringify(event)),
    waitForEvent: (type) =>
      vi.waitUntil(() => events.find((event) => event.type === type), WAIT_OPTIONS),
  };
}

export async function connectUser(baseUrl, user, options) {
  const client = await openSocket(baseUrl, options);
  client.sendEvent({ type: 'authenticate', token: user.token });
  await client.waitForEvent('authenticated');
  return client;
}
