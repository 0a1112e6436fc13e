import { once } from 'node:events';

import { MILLISECONDS_PER_DAY } from '@toile/contract';
import { beforeEach, expect, test } from 'vitest';

import { EventNotifier } from '../../src/modules/events/event-notifier.ts';
import { createChat, sendMessage } from '../support/chat-factories.ts';
import { createCustomer, createOrder, signIn } from '../support/factories.ts';
import { connectUser, openSocket } from '../support/socket-client.ts';
import { setUpTestServer } from '../support/test-server.ts';

const socketTimings = { authenticationTimeoutMs: 2000, heartbeatIntervalMs: 1000 };
const server = setUpTestServer((context) => ({
  notifier: new EventNotifier(context, null),
  settings: { ...context.settings, socketTimings },
}));
let baseUrl;

beforeEach(async () => {
  baseUrl = await server.fastify.listen({ host: '127.0.0.1', port: 0 });
});

async function killEventCursors() {
  const { db } = server.database;
  const filter = { ns: `${db.databaseName}.events`, 'cursor.tailable': true };
  const operations = await db.client
    .db('admin')
    .aggregate([{ $currentOp: { idleCursors: true } }, { $match: filter }])
    .toArray();
  const cursors = operations.map(({ cursor }) => cursor.cursorId);
  await db.command({ killCursors: 'events', cursors });
}

test.each(['customer', 'designer'])('delivers a message to the %s', async (role) => {
  const chat = await createChat(server);
  const client = await connectUser(baseUrl, chat[role]);

  const message = await sendMessage(chat.customer, chat.channel);

  expect(await client.waitForEvent('chat_message')).toEqual({
    type: 'chat_message',
    channelId: chat.channel.id,
    message,
  });
});

test("delivers no message of another pair's channel", async () => {
  const otherChat = await createChat(server);
  const { customer, designer, channel } = await createChat(server);
  const client = await connectUser(baseUrl, designer);

  await sendMessage(otherChat.customer, otherChat.channel, 'Other channel');
  await sendMessage(customer, channel, 'Own channel');

  expect((await client.waitForEvent('chat_message')).message.text).toBe('Own channel');
});

test('tells the designer of a new order', async () => {
  const { designer } = await createChat(server);
  const client = await connectUser(baseUrl, designer);

  const order = await createOrder(server, { designer });

  const event = await client.waitForEvent('order_status_changed');
  expect(event).toMatchObject({ orderId: order.id, status: 'paid' });
});

test("stores no message's text in the events collection", async () => {
  const { customer, channel } = await createChat(server);

  await sendMessage(customer, channel, 'Waist is 74');

  expect(JSON.stringify(await server.database.events.find().toArray())).not.toContain('Waist');
});

test('answers ping with pong', async () => {
  const client = await connectUser(baseUrl, await createCustomer(server));

  client.sendEvent({ type: 'ping' });

  expect(await client.waitForEvent('pong')).toEqual({ type: 'pong' });
});

test.each([
  ['an unknown token', '{"type":"authenticate","token":"unknown"}', 4401],
  ['a token that is not a string', '{"type":"authenticate","token":{"$ne":null}}', 4400],
  ['malformed JSON', '{', 4400],
  ['a frame over 1024 bytes', 'a'.repeat(1025), 1009],
])('closes the socket on %s', async (_description, frame, expectedCode) => {
  const client = await openSocket(baseUrl);

  client.socket.send(frame);

  expect(await client.closed).toBe(expectedCode);
});

test('closes a socket that does not authenticate in time', async () => {
  const client = await openSocket(baseUrl);

  expect(await client.closed).toBe(4408);
});

test('terminates a socket that does not answer the heartbeat', async () => {
  const client = await connectUser(baseUrl, await createCustomer(server), { autoPong: false });

  expect(await client.closed).toBe(1006);
});

test('keeps a socket that answers the heartbeat', async () => {
  const { socket } = await connectUser(baseUrl, await createCustomer(server));

  await once(socket, 'ping');
  await once(socket, 'ping');

  expect(socket.readyState).toBe(socket.OPEN);
});

test('closes the socket of an expired session', async () => {
  const client = await connectUser(baseUrl, await createCustomer(server));

  server.clock.advanceBy(31 * MILLISECONDS_PER_DAY);

  expect(await client.closed).toBe(4401);
});

test("keeps the account's other sockets open on sign-out", async () => {
  const { customer, designer, channel } = await createChat(server);
  const client = await connectUser(baseUrl, await signIn(server, designer.email));

  await designer.delete('/auth/sessions/current');
  await sendMessage(customer, channel, 'Hello');

  expect((await client.waitForEvent('chat_message')).message.text).toBe('Hello');
});

test('resumes after a lost cursor with resync and without repeating a message', async () => {
  const { customer, designer, channel } = await createChat(server);
  await sendMessage(customer, channel, 'Before');
  const client = await connectUser(baseUrl, designer);

  await killEventCursors();
  await client.waitForEvent('resync');
  await sendMessage(customer, channel, 'After');

  expect((await client.waitForEvent('chat_message')).message.text).toBe('After');
});
