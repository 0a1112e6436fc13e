import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createLinkedTicket } from '../../src/modules/tickets/ticket-service.ts';
import {
  createCustomer,
  createDesigner,
  createOrder,
  requireSuccess,
} from '../support/factories.ts';
import { createMany, listIds } from '../support/list-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

const QUESTION = { type: 'question', subject: 'Measuring', body: 'Where does the sleeve start?' };

test('creates an open ticket with no reply', async () => {
  const customer = await createCustomer(server);

  const { body } = await customer.post('/tickets', QUESTION);

  expect(body).toMatchObject({ ...QUESTION, status: 'open', reply: null, orderId: null });
});

test("lists only the caller's tickets, newest first", async () => {
  const customer = await createCustomer(server);
  await customer.post('/tickets', { ...QUESTION, subject: 'Older' });
  server.clock.advanceBy(1000);
  await customer.post('/tickets', { ...QUESTION, subject: 'Newer' });
  await (await createCustomer(server)).post('/tickets', QUESTION);

  const { body } = await customer.get('/tickets');

  expect(body.items.map((ticket) => ticket.subject)).toEqual(['Newer', 'Older']);
});

test("hides another user's ticket", async () => {
  const ticket = await requireSuccess((await createCustomer(server)).post('/tickets', QUESTION));
  const otherCustomer = await createCustomer(server);

  const response = await otherCustomer.get(`/tickets/${ticket.id}`);

  expect(response.error.code).toBe('not_found');
});

test.each([
  ['type', 'praise'],
  ['subject', ' '],
  ['subject', 'a'.repeat(121)],
  ['body', ''],
  ['body', 'a'.repeat(2001)],
])('rejects an invalid %s (case %#)', async (fieldName, value) => {
  const customer = await createCustomer(server);

  const response = await customer.post('/tickets', { ...QUESTION, [fieldName]: value });

  expect(Object.keys(response.error.fields)).toEqual([fieldName]);
});

test('creates one ticket for concurrent requests with one Idempotency-Key', async () => {
  const customer = await createCustomer(server);
  const headers = { 'idempotency-key': randomUUID() };

  await createMany(5, () => requireSuccess(customer.post('/tickets', QUESTION, headers)));

  expect(await listIds(customer, '/tickets')).toHaveLength(1);
});

test("links a ticket to the caller's order", async () => {
  const customer = await createCustomer(server);
  const order = await createOrder(server, { designer: await createDesigner(server), customer });

  const { body } = await customer.post('/tickets', { ...QUESTION, orderId: order.id });

  expect(body.orderId).toBe(order.id);
});

test("refuses a ticket about another user's order", async () => {
  const order = await createOrder(server, { designer: await createDesigner(server) });
  const customer = await createCustomer(server);

  const response = await customer.post('/tickets', { ...QUESTION, orderId: order.id });

  expect(response.error.code).toBe('not_found');
});

test('creates one linked complaint for each user and problem report', async () => {
  const customer = await createCustomer(server);
  const fields = { userId: customer.id, orderId: 'a'.repeat(24), reportId: 'b'.repeat(24) };

  await createMany(3, (index) =>
    createLinkedTicket(server.context, { ...fields, subject: 'Fit', body: `Attempt ${index}` }),
  );

  const { body } = await customer.get('/tickets');
  expect(body.items).toMatchObject([{ type: 'complaint', orderId: 'a'.repeat(24) }]);
});

test('shows the reply that staff set with the documented update', async () => {
  const customer = await createCustomer(server);
  const ticket = await requireSuccess(customer.post('/tickets', QUESTION));

  await server.database.tickets.updateOne(
    { _id: ticket.id },
    { $set: { status: 'answered', reply: 'At the shoulder point.' } },
  );

  const { body } = await customer.get(`/tickets/${ticket.id}`);
  expect(body).toMatchObject({ status: 'answered', reply: 'At the shoulder point.' });
});

test('shows a ticket that staff closed with the documented update', async () => {
  const customer = await createCustomer(server);
  const ticket = await requireSuccess(customer.post('/tickets', QUESTION));

  await server.database.tickets.updateOne({ _id: ticket.id }, { $set: { status: 'closed' } });

  const { body } = await customer.get('/tickets');
  expect(body.items).toMatchObject([{ status: 'closed', reply: null }]);
});
