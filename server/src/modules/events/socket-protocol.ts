import type { WebSocket } from '@fastify/websocket';
import { type ClientEvent, SOCKET_CLOSE_CODES, clientEventSchema } from '@toile/contract';

import { closeEndedSessions } from './event-delivery.ts';
import { type SocketRegistry, sendEvent } from './socket-registry.ts';
import type { Context } from '../../context.ts';
import { findCaller } from '../auth/session-service.ts';

function parseClientEvent(frame: string): ClientEvent | null {
  try {
    return clientEventSchema.parse(JSON.parse(frame));
  } catch {
    return null;
  }
}

/** `deliveryStarted` delays `authenticated` until this process receives events. */
export function handleSocket(
  context: Context,
  { registry, deliveryStarted }: { registry: SocketRegistry; deliveryStarted: Promise<void> },
  socket: WebSocket,
): void {
  let hasSentToken = false;
  const authenticationTimer = setTimeout(
    () => socket.close(SOCKET_CLOSE_CODES.authenticationTimeout, 'Authentication timed out'),
    context.settings.socketTimings.authenticationTimeoutMs,
  );

  async function authenticateSocket(token: string): Promise<void> {
    await deliveryStarted;
    const caller = await findCaller(context, token);
    if (!caller) return socket.close(SOCKET_CLOSE_CODES.unauthenticated, 'token is not valid');
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(authenticationTimer);
    registry.addSocket(socket, caller.user._id, caller.sessionId);
    sendEvent(socket, { type: 'authenticated' });
    // A sign-out during `findCaller` found no socket to close.
    await closeEndedSessions(context, registry, [caller.sessionId]);
  }

  socket.once('close', () => clearTimeout(authenticationTimer));
  socket.on('message', (frame) => {
    const event = parseClientEvent(frame.toString());
    if (event?.type === 'ping') return sendEvent(socket, { type: 'pong' });
    if (!event || hasSentToken) {
      return socket.close(SOCKET_CLOSE_CODES.invalidFrame, 'Expected ping or one authenticate');
    }
    hasSentToken = true;
    authenticateSocket(event.token).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'authenticateSocket failed');
      socket.close(SOCKET_CLOSE_CODES.unavailable, 'The database is unreachable');
    });
  });
}
