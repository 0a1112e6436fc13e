import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  createChat,
  createRange,
  getSequenceNumbers,
  postMessage,
  sendMessage,
  sendMessages,
} from '../support/chat-factories.ts';
import { createCustomer, uploadImage } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

test('stores text as it was typed', async () => {
  const { customer, channel } = await createChat(server);

  const message = await sendMessage(customer, channel, '$text c++ (silk) <b>$5</b> .*');

  expect(message).toMatchObject({ text: '$text c++ (silk) <b>$5</b> .*', sequenceNumber: 1 });
});

test.each([
  ['blank', '   '],
  ['over 2000 characters', 'a'.repeat(2001)],
])('rejects text that is %s', async (_description, text) => {
  const { customer, channel } = await createChat(server);

  const response = await postMessage(customer, channel, { text });

  expect(response.error.fields).toHaveProperty('text');
});

test('numbers concurrent messages of both members contiguously', async () => {
  const { customer, designer, channel } = await createChat(server);

  const batches = await Promise.all([
    sendMessages(customer, channel, 50),
    sendMessages(designer, channel, 50),
  ]);

  expect(new Set(getSequenceNumbers(batches.flat()))).toEqual(new Set(createRange(1, 100)));
});

test('stores one message for concurrent requests with one clientMessageId', async () => {
  const { customer, channel } = await createChat(server);
  const fields = { clientMessageId: randomUUID(), text: 'Hello' };

  const responses = await Promise.all([1, 2, 3].map(() => postMessage(customer, channel, fields)));

  expect(responses.map(({ body }) => body.sequenceNumber)).toEqual([1, 1, 1]);
});

test('notifies each member once of a repeated message', async () => {
  const { customer, designer, channel } = await createChat(server);
  const fields = { clientMessageId: randomUUID(), text: 'Hello' };

  await Promise.all([1, 2, 3].map(() => postMessage(customer, channel, fields)));

  const userIds = server.notifier.notifications.map(({ userId }) => userId);
  expect(userIds).toEqual([designer.id, customer.id]);
});

test("refuses the other member's clientMessageId", async () => {
  const { customer, designer, channel } = await createChat(server);
  const { clientMessageId } = await sendMessage(customer, channel);

  const response = await postMessage(designer, channel, { clientMessageId, text: 'Hello' });

  expect(response.error.code).toBe('idempotency_key_reused');
});

test('stores a message although the notifier fails', async () => {
  const { customer, channel } = await createChat(server);
  server.notifier.isAvailable = false;

  const response = await postMessage(customer, channel);

  expect(response.body.sequenceNumber).toBe(1);
});

test("lets the recipient load a message's photo", async () => {
  const { customer, designer, channel } = await createChat(server);
  const { url } = await uploadImage(customer, 'chat');

  const { body } = await postMessage(customer, channel, { imageUrl: url });

  expect((await designer.get(body.image.url)).status).toBe(200);
});

test("hides a message's photo from a non-member", async () => {
  const { customer, channel } = await createChat(server);
  const { url } = await uploadImage(customer, 'chat');
  const nonMember = await createCustomer(server);

  await postMessage(customer, channel, { imageUrl: url });

  expect((await nonMember.get(url)).status).toBe(404);
});

test("rejects another user's upload", async () => {
  const { customer, designer, channel } = await createChat(server);
  const { url } = await uploadImage(designer, 'chat');

  const response = await postMessage(customer, channel, { imageUrl: url });

  expect(response.error.fields).toHaveProperty('imageUrl');
});

test.each([
  ['', 1, 20],
  ['afterSequenceNumber=22', 23, 25],
  ['beforeSequenceNumber=26', 6, 25],
  ['beforeSequenceNumber=4', 1, 3],
])('lists "%s" as messages %i to %i', async (query, first, last) => {
  const { customer, channel, channelUrl } = await createChat(server);
  await sendMessages(customer, channel, 25);

  const { body } = await customer.get(`${channelUrl}/messages?${query}`);

  expect(getSequenceNumbers(body.items)).toEqual(createRange(first, last));
});

test.each([
  ['afterSequenceNumber=2', [23, 24, 25]],
  ['beforeSequenceNumber=24', [1, 2, 3]],
])('continues "%s" with nextCursor to the last page', async (query, expected) => {
  const { customer, channel, channelUrl } = await createChat(server);
  await sendMessages(customer, channel, 25);
  const url = `${channelUrl}/messages?${query}`;
  const { nextCursor } = (await customer.get(url)).body;

  const { body } = await customer.get(`${url}&cursor=${nextCursor}`);

  expect([getSequenceNumbers(body.items), body.nextCursor]).toEqual([expected, null]);
});

test('rejects a malformed cursor', async () => {
  const { customer, channelUrl } = await createChat(server);

  const response = await customer.get(`${channelUrl}/messages?cursor=abc`);

  expect(response.error.fields).toHaveProperty('cursor');
});
