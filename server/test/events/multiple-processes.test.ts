import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { createApiClient } from '../support/api-client.ts';
import { startApiProcess } from '../support/api-process.ts';
import {
  createChat,
  createRange,
  getSequenceNumbers,
  sendMessages,
} from '../support/chat-factories.ts';
import { createCustomer } from '../support/factories.ts';
import { connectUser } from '../support/socket-client.ts';
import { setUpTestServer } from '../support/test-server.ts';

const DELIVERY_TIMEOUT_MS = 120_000;
/** Each wait is for hundreds of messages, so only the test's own timeout bounds it. */
const WAIT_OPTIONS = { timeout: DELIVERY_TIMEOUT_MS, interval: 10 };

const server = setUpTestServer();
let firstProcess;
let secondProcess;

beforeAll(async () => {
  const options = { ...server, environment: { RATE_LIMIT_MESSAGES: '1000' } };
  [firstProcess, secondProcess] = await Promise.all([
    startApiProcess(options),
    startApiProcess(options),
  ]);
});

afterAll(() => Promise.all([firstProcess.stop(), secondProcess.stop()]));

function getMessages(client) {
  return client.events.flatMap((event) => event.message ?? []);
}

/** Follows the client protocol: append the next message, and fetch on a gap or a reconnect. */
function createThread(user, channelUrl) {
  const messages = [];
  let pendingUpdate = Promise.resolve();
  async function fetchMissingMessages() {
    const { body } = await user.get(
      `${channelUrl}/messages?afterSequenceNumber=${messages.length}`,
    );
    messages.push(...body.items);
    if (body.nextCursor) await fetchMissingMessages();
  }
  async function applyMessage(message) {
    if (message.sequenceNumber === messages.length + 1) messages.push(message);
    if (message.sequenceNumber > messages.length) await fetchMissingMessages();
  }
  function attachSocket(socket) {
    pendingUpdate = pendingUpdate.then(fetchMissingMessages);
    socket.on('message', (frame) => {
      const { message } = JSON.parse(frame);
      if (message) pendingUpdate = pendingUpdate.then(() => applyMessage(message));
    });
  }
  return { messages, attachSocket };
}

test(
  'delivers 1,000 concurrent messages once each and in order across a dropped socket',
  { timeout: DELIVERY_TIMEOUT_MS },
  async () => {
    const { customer, channel, channelUrl, ...chat } = await createChat(firstProcess);
    const designer = createApiClient(secondProcess, chat.designer.token);
    const customerClient = await connectUser(firstProcess.baseUrl, customer);
    const designerClient = await connectUser(secondProcess.baseUrl, designer);
    const thread = createThread(designer, channelUrl);
    thread.attachSocket(designerClient.socket);

    const sends = Promise.all([
      sendMessages(customer, channel, 500),
      sendMessages(designer, channel, 500),
    ]);
    await vi.waitUntil(() => thread.messages.length >= 100, WAIT_OPTIONS);
    designerClient.socket.terminate();
    await vi.waitUntil(() => getMessages(customerClient).length >= 300, WAIT_OPTIONS);
    thread.attachSocket((await connectUser(secondProcess.baseUrl, designer)).socket);
    const sentMessages = (await sends).flat().sort((a, b) => a.sequenceNumber - b.sequenceNumber);
    await vi.waitUntil(
      () => thread.messages.length >= 1000 && getMessages(customerClient).length >= 1000,
      WAIT_OPTIONS,
    );

    expect(getSequenceNumbers(sentMessages)).toEqual(createRange(1, 1000));
    expect(thread.messages).toEqual(sentMessages);
    expect(getSequenceNumbers(getMessages(customerClient)).sort((a, b) => a - b)).toEqual(
      createRange(1, 1000),
    );
  },
);

// The timeout is shorter than the heartbeat interval, which would also close the sockets.
test("closes a token's sockets on every process at sign-out", async () => {
  const customer = await createCustomer(firstProcess);
  const firstClient = await connectUser(firstProcess.baseUrl, customer);
  const secondClient = await connectUser(secondProcess.baseUrl, customer);

  await customer.delete('/auth/sessions/current');

  expect(await Promise.all([firstClient.closed, secondClient.closed])).toEqual([4401, 4401]);
}, 15_000);
