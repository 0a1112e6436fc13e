import { expect, test } from 'vitest';

import {
  createChat,
  openChannel,
  postMessage,
  sendMessage,
  sendMessages,
} from '../support/chat-factories.ts';
import { createDesigner } from '../support/factories.ts';
import { dropNextResponse, failNextCall } from '../support/fault-injection.ts';
import { listItems } from '../support/list-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

function listChannels(user, query = '') {
  return listItems(user, `/channels?${query}`);
}

test('lists an empty channel for the customer', async () => {
  const { customer } = await createChat(server);

  expect(await listChannels(customer)).toHaveLength(1);
});

test('omits an empty channel for the designer', async () => {
  const { designer } = await createChat(server);

  expect(await listChannels(designer)).toEqual([]);
});

test('omits a channel for the designer if its first message failed to insert', async () => {
  const { customer, designer, channel } = await createChat(server);
  failNextCall(server.database.messages, 'insertOne');

  await postMessage(customer, channel);

  expect(await listChannels(designer)).toEqual([]);
});

test('lists a message whose request failed right after the insert', async () => {
  const { customer, designer, channel } = await createChat(server);
  dropNextResponse(server.database.messages, 'insertOne');

  await postMessage(customer, channel, { text: 'Hello' });

  expect(await listChannels(designer)).toMatchObject([
    { unreadCount: 1, lastMessage: { text: 'Hello' } },
  ]);
});

test('lists channels by latest message', async () => {
  const { customer, channel } = await createChat(server);
  await sendMessage(customer, channel, 'First');
  server.clock.advanceBy(1000);
  await sendMessage(customer, await openChannel(customer, await createDesigner(server)), 'Second');
  server.clock.advanceBy(1000);
  await sendMessage(customer, channel, 'Third');

  const channels = await listChannels(customer);

  expect(channels.map(({ lastMessage }) => lastMessage.text)).toEqual(['Third', 'Second']);
});

test.each([
  ['role=customer', ['customer']],
  ['role=designer', ['designer']],
  ['', ['customer', 'designer']],
])('lists "%s" in the roles %j', async (query, expectedRoles) => {
  const { customer, designer, channel } = await createChat(server);
  await sendMessage(customer, channel);
  server.clock.advanceBy(1000);
  await openChannel(designer, await createDesigner(server));

  const channels = await listChannels(designer, query);

  expect(channels.map(({ role }) => role)).toEqual(expectedRoles);
});

test("does not count the caller's own messages as unread", async () => {
  const { customer, designer, channel } = await createChat(server);
  await sendMessages(customer, channel, 3);
  await sendMessages(designer, channel, 2);

  expect(await listChannels(customer)).toMatchObject([{ unreadCount: 2 }]);
});

test('counts only the messages after the read position', async () => {
  const { customer, designer, channel, channelUrl } = await createChat(server);
  await sendMessages(customer, channel, 3);

  await designer.put(`${channelUrl}/read`, { sequenceNumber: 2 });

  expect(await listChannels(designer)).toMatchObject([{ unreadCount: 1 }]);
});

test('shows the sender how far and when the peer has read', async () => {
  const { customer, designer, channel, channelUrl } = await createChat(server);
  await sendMessage(customer, channel);

  await designer.put(`${channelUrl}/read`, { sequenceNumber: 1 });

  expect(await listChannels(customer)).toMatchObject([
    { peerReadSequenceNumber: 1, peerReadAt: '2040-01-10T12:00:00.000Z' },
  ]);
});

test.each([
  ['backward', 1],
  ['past the last message', 99],
])('never moves the read position %s', async (_direction, sequenceNumber) => {
  const { customer, designer, channel, channelUrl } = await createChat(server);
  await sendMessages(customer, channel, 2);
  await designer.put(`${channelUrl}/read`, { sequenceNumber: 2 });

  await designer.put(`${channelUrl}/read`, { sequenceNumber });

  expect(await listChannels(customer)).toMatchObject([{ peerReadSequenceNumber: 2 }]);
});

test('notifies both members once when a read position advances', async () => {
  const { customer, designer, channel, channelUrl } = await createChat(server);
  await sendMessage(customer, channel);

  await designer.put(`${channelUrl}/read`, { sequenceNumber: 1 });
  await designer.put(`${channelUrl}/read`, { sequenceNumber: 1 });

  const reads = server.notifier.notifications.filter(({ event }) => event.type === 'channel_read');
  expect(reads.map(({ userId }) => userId)).toEqual([customer.id, designer.id]);
});
