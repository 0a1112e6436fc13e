import { expect, test } from 'vitest';

import { createCustomer, requireSuccess } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

const QUESTION = { type: 'question', subject: 'Measuring', body: 'Where does the sleeve start?' };
const SEEN = { hasUnseenReply: false, unseenReplyCount: 0 };
const UNSEEN = { hasUnseenReply: true, unseenReplyCount: 1 };

const server = setUpTestServer();

function setReply(ticket, reply) {
  return server.database.tickets.updateOne({ _id: ticket.id }, { $set: { reply } });
}

async function createTicketWithReply(reply) {
  const customer = await createCustomer(server);
  const ticket = await requireSuccess(customer.post('/tickets', QUESTION));
  await setReply(ticket, reply);
  return { customer, ticket };
}

async function getReplyState(customer, ticket) {
  const { hasUnseenReply } = await requireSuccess(customer.get(`/tickets/${ticket.id}`));
  const badges = await requireSuccess(customer.get('/badges'));
  return { hasUnseenReply, unseenReplyCount: badges.customer.unseenReplyCount };
}

test.each([null, ''])('a ticket whose reply is %j has nothing unseen', async (reply) => {
  const { customer, ticket } = await createTicketWithReply(reply);

  expect(await getReplyState(customer, ticket)).toEqual(SEEN);
});

test('a new reply is unseen', async () => {
  const { customer, ticket } = await createTicketWithReply('At the shoulder.');

  expect(await getReplyState(customer, ticket)).toEqual(UNSEEN);
});

test('marking a ticket as seen clears its reply from the badge', async () => {
  const { customer, ticket } = await createTicketWithReply('At the shoulder.');

  await customer.put(`/tickets/${ticket.id}/seen`);

  expect(await getReplyState(customer, ticket)).toEqual(SEEN);
});

test('a reply that staff replace is unseen again', async () => {
  const { customer, ticket } = await createTicketWithReply('At the shoulder.');
  await requireSuccess(customer.put(`/tickets/${ticket.id}/seen`));

  await setReply(ticket, 'At the shoulder point.');

  expect(await getReplyState(customer, ticket)).toEqual(UNSEEN);
});
