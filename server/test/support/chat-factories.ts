import { randomUUID } from 'node:crypto';

import { createCustomer, createDesigner, requireSuccess } from './factories.ts';
import { createMany } from './list-helpers.ts';

export function openChannel(customer, designer) {
  return requireSuccess(customer.post('/channels', { storeId: designer.storeId }));
}

/** A new customer and designer, with the channel that the customer opened. */
export async function createChat(server, storeFields) {
  const [customer, designer] = await Promise.all([
    createCustomer(server),
    createDesigner(server, storeFields),
  ]);
  const channel = await openChannel(customer, designer);
  return { customer, designer, channel, channelUrl: `/channels/${channel.id}` };
}

export function postMessage(user, channel, fields = { text: 'Hello' }) {
  return user.post(`/channels/${channel.id}/messages`, {
    clientMessageId: randomUUID(),
    ...fields,
  });
}

export function sendMessage(user, channel, text = 'Hello') {
  return requireSuccess(postMessage(user, channel, { text }));
}

export function sendMessages(user, channel, messageCount) {
  return createMany(messageCount, () => sendMessage(user, channel));
}

export function getSequenceNumbers(messages) {
  return messages.map((message) => message.sequenceNumber);
}

/** The integers from `first` to `last`, inclusive. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
