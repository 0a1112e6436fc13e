import { expect, test } from 'vitest';

import { advanceOrder, createDesigner } from '../support/factories.ts';
import { createMany } from '../support/list-helpers.ts';
import { getOrder, patchStatus, prepareOrder } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

test('another designer cannot change the status', async () => {
  const { order } = await prepareOrder(server);

  const response = await patchStatus(await createDesigner(server), order, 'confirmed');

  expect(response.error.code).toBe('not_found');
});

test('concurrent requests for one status add one history entry', async () => {
  const { designer, order } = await prepareOrder(server);

  await createMany(10, () => patchStatus(designer, order, 'confirmed'));

  expect((await getOrder(designer, order)).statusHistory).toMatchObject([
    { status: 'paid' },
    { status: 'confirmed' },
  ]);
});

test('the customer sees the dueDate that the designer set on confirming', async () => {
  const { designer, customer, order } = await prepareOrder(server);

  await patchStatus(designer, order, 'confirmed', { dueDate: '2040-02-14' });

  expect((await getOrder(customer, order)).dueDate).toBe('2040-02-14');
});

test.each([
  ['paid', 'confirmed', 'dueDate', '2040-01-01'],
  ['paid', 'confirmed', 'dueDate', '2042-01-01'],
  ['confirmed', 'in_progress', 'dueDate', '2040-02-14'],
  ['paid', 'confirmed', 'trackingNote', 'DHL 123'],
])('moving from %s to %s refuses %s %s', async (status, target, fieldName, value) => {
  const { designer, order } = await prepareOrder(server, { status });

  const response = await patchStatus(designer, order, target, { [fieldName]: value });

  expect(response.error.fields).toHaveProperty(fieldName);
});

test('shipping stores the tracking note as typed', async () => {
  const { designer, customer, order } = await prepareOrder(server, { status: 'ready' });

  await patchStatus(designer, order, 'shipped', { trackingNote: '$DHL <b>123</b>' });

  expect((await getOrder(customer, order)).trackingNote).toBe('$DHL <b>123</b>');
});

test('confirming receipt releases the earnings at once', async () => {
  const { customer, order } = await prepareOrder(server, { status: 'shipped' });

  const { body } = await patchStatus(customer, order, 'completed');

  expect(body).toMatchObject({
    receiptConfirmedAt: '2040-01-10T12:00:00.000Z',
    earningsReleaseAt: '2040-01-10T12:00:00.000Z',
  });
});

test("the designer's early completion releases the earnings 14 days after dueDate ends", async () => {
  const { order } = await prepareOrder(server, { status: 'completed' });

  expect(order).toMatchObject({
    dueDate: '2040-01-31',
    earningsReleaseAt: '2040-02-15T00:00:00.000Z',
  });
});

test("the designer's late completion releases the earnings 14 days later", async () => {
  const { designer, order } = await prepareOrder(server, { status: 'shipped' });
  server.clock.setTime(new Date('2040-02-05T09:00:00Z'));

  const { body } = await patchStatus(designer, order, 'completed');

  expect(body.earningsReleaseAt).toBe('2040-02-19T09:00:00.000Z');
});

test('an order advances after its product is deleted', async () => {
  const { designer, order } = await prepareOrder(server);
  await designer.delete(`/products/${order.productId}`);

  const completedOrder = await advanceOrder(designer, order, 'completed');

  expect(completedOrder).toMatchObject({
    status: 'completed',
    product: { name: 'Emerald wrap gown' },
  });
});

test('a new order is pushed to the designer only', async () => {
  const { designer, customer, order } = await prepareOrder(server);

  const event = { type: 'order_status_changed', orderId: order.id, status: 'paid' };
  const target = { type: 'order', role: 'designer', orderId: order.id };
  expect(server.notifier.notifications).toEqual([
    { userId: customer.id, event },
    {
      userId: designer.id,
      event,
      push: { title: 'Emerald wrap gown', body: 'You have a new order to confirm.', target },
    },
  ]);
});

test("the designer's status change is pushed to the customer only", async () => {
  const { designer, customer, order } = await prepareOrder(server, { status: 'confirmed' });

  const event = { type: 'order_status_changed', orderId: order.id, status: 'confirmed' };
  const target = { type: 'order', role: 'customer', orderId: order.id };
  expect(server.notifier.notifications.slice(2)).toEqual([
    {
      userId: customer.id,
      event,
      push: { title: 'Emerald wrap gown', body: 'Your order is confirmed.', target },
    },
    { userId: designer.id, event },
  ]);
});

test('a notifier failure does not fail a status change', async () => {
  const { designer, order } = await prepareOrder(server);
  server.notifier.isAvailable = false;

  expect((await patchStatus(designer, order, 'confirmed')).body.status).toBe('confirmed');
});
