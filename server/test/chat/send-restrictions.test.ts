import { expect, test } from 'vitest';

import { createChat, postMessage, sendMessage } from '../support/chat-factories.ts';
import { createOrder } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

test.each(['customer', 'designer'])("refuses the %s's message after a block", async (role) => {
  const chat = await createChat(server);
  await chat.customer.put(`/blocked-users/${chat.designer.id}`);

  const response = await postMessage(chat[role], chat.channel);

  expect(response.error.code).toBe('user_blocked');
});

test.each([
  ['customer', true],
  ['designer', false],
])("shows the %s isBlocked %s after the customer's block", async (role, isBlocked) => {
  const chat = await createChat(server);
  await chat.customer.put(`/blocked-users/${chat.designer.id}`);

  const { body } = await chat[role].get(chat.channelUrl);

  expect(body).toMatchObject({ canSend: false, isBlocked });
});

test.each([
  ['paid', 200],
  ['shipped', 200],
  ['completed', 403],
  ['cancelled', 403],
])('answers a blocked sender with a %s order with status %i', async (status, expectedStatus) => {
  const { customer, designer, channel } = await createChat(server);
  await createOrder(server, { designer, customer, status });
  await designer.put(`/blocked-users/${customer.id}`);

  const response = await postMessage(customer, channel);

  expect(response.status).toBe(expectedStatus);
});

test('returns a stored message to a sender who retries after being blocked', async () => {
  const { customer, designer, channel } = await createChat(server);
  const { id, clientMessageId } = await sendMessage(customer, channel, 'Hello');
  await designer.put(`/blocked-users/${customer.id}`);

  const response = await postMessage(customer, channel, { clientMessageId, text: 'Hello' });

  expect(response.body.id).toBe(id);
});

test('keeps the channel of a deleted account readable but not writable', async () => {
  const { customer, designer, channel, channelUrl } = await createChat(server);
  await sendMessage(customer, channel);
  await server.database.users.deleteOne({ _id: customer.id });

  const { body } = await designer.get(channelUrl);

  expect(body).toMatchObject({ canSend: false, customer: { displayName: 'Deleted account' } });
});

test('refuses a message to a suspended account', async () => {
  const { customer, designer, channel } = await createChat(server);
  await server.database.users.updateOne({ _id: designer.id }, { $set: { isSuspended: true } });

  const response = await postMessage(customer, channel);

  expect(response.error.code).toBe('not_found');
});
