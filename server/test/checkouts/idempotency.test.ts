import { expect, test } from 'vitest';

import { APPROVED_CARD, postOrder } from '../support/factories.ts';
import { dropNextResponse, failNextCall, pauseNextCall } from '../support/fault-injection.ts';
import { createMany, listItems } from '../support/list-helpers.ts';
import { APPROVED_LATE_CARD, DECLINED_CARD, prepareCheckout } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

const KEY = '3f2c8a34-6b1e-4c0d-9a57-2d6f0e8b7c11';
const ONE_CHARGE = [{ amountMinor: 10_000, status: 'approved', refundCount: 0 }];

test('requires an Idempotency-Key', async () => {
  const { customer, orderFields } = await prepareCheckout(server);

  const response = await customer.post('/orders', orderFields);

  expect(response.error.code).toBe('validation_failed');
});

test('20 concurrent requests with one key make one charge and one order', async () => {
  const { customer, orderFields } = await prepareCheckout(server);

  const responses = await createMany(20, () => postOrder(customer, orderFields, KEY));

  expect(responses.map(({ body }) => body.status)).toEqual(Array(20).fill('approved'));
  expect(await listItems(customer, '/orders')).toHaveLength(1);
  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_CHARGE);
});

test('a retry after a price edit returns the first order', async () => {
  const { designer, customer, product, orderFields } = await prepareCheckout(server);
  const firstResponse = await postOrder(customer, orderFields, KEY);
  await designer.patch(`/products/${product.id}`, { priceMinor: 12_000 });

  const retryResponse = await postOrder(customer, orderFields, KEY);

  expect(retryResponse.body).toEqual(firstResponse.body);
  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_CHARGE);
});

test('a retry with another card returns the first order', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  const firstResponse = await postOrder(customer, orderFields, KEY);

  const retryResponse = await postOrder(customer, { ...orderFields, card: DECLINED_CARD }, KEY);

  expect(retryResponse.body).toEqual(firstResponse.body);
});

test('a retry after a decline returns the decline', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  await postOrder(customer, { ...orderFields, card: DECLINED_CARD }, KEY);

  const response = await postOrder(customer, orderFields, KEY);

  expect(response.error.code).toBe('payment_declined');
});

test('refuses a key that was used with other input', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  await postOrder(customer, orderFields, KEY);

  const response = await postOrder(customer, { ...orderFields, notes: 'Longer hem' }, KEY);

  expect(response.error.code).toBe('idempotency_key_reused');
});

test('two customers can use the same key', async () => {
  const first = await prepareCheckout(server);
  const second = await prepareCheckout(server);
  await postOrder(first.customer, first.orderFields, KEY);

  const response = await postOrder(second.customer, second.orderFields, KEY);

  expect(response.body.order.customerId).toBe(second.customer.id);
});

test('a retry while the first request is running yields the same order', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  const confirmation = pauseNextCall(server.paymentProvider, 'confirmPayment');
  const firstPromise = postOrder(customer, orderFields, KEY);
  await confirmation.startedPromise;

  const retryResponse = await postOrder(customer, orderFields, KEY);
  confirmation.resume();

  expect((await firstPromise).body.order.id).toBe(retryResponse.body.order.id);
  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_CHARGE);
});

test.each([
  ['never reached the provider', failNextCall],
  ['lost its response', dropNextResponse],
])('a retry completes a checkout whose confirmation %s', async (_description, injectFault) => {
  const { customer, orderFields } = await prepareCheckout(server);
  injectFault(server.paymentProvider, 'confirmPayment');
  const { checkoutId } = (await postOrder(customer, orderFields, KEY)).body;

  const response = await postOrder(customer, orderFields, KEY);

  expect(response.body.order.id).toBe(checkoutId);
  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_CHARGE);
});

test('a retry during an outage leaves a pending checkout pending', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  const firstResponse = await postOrder(
    customer,
    { ...orderFields, card: APPROVED_LATE_CARD },
    KEY,
  );
  await server.paymentProvider.setAvailability(false);

  const retryResponse = await postOrder(customer, orderFields, KEY);

  expect(retryResponse.body).toEqual(firstResponse.body);
});

test('an outage before the card is sent answers payments_unavailable and lists no checkout', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  await server.paymentProvider.setAvailability(false);

  const response = await postOrder(customer, orderFields, KEY);

  expect(response.error.code).toBe('payments_unavailable');
  expect(await listItems(customer, '/checkouts')).toEqual([]);
});

test('the same key can pay after payments_unavailable', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  dropNextResponse(server.paymentProvider, 'createPayment');
  await postOrder(customer, orderFields, KEY);

  const response = await postOrder(customer, orderFields, KEY);

  expect(response.body.status).toBe('approved');
  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_CHARGE);
});

test.each([
  ['approved', APPROVED_CARD],
  ['pending', APPROVED_LATE_CARD],
  ['declined', DECLINED_CARD],
])('the outcome of a key whose payment is %s has that status', async (status, card) => {
  const { customer, orderFields } = await prepareCheckout(server);
  await postOrder(customer, { ...orderFields, card }, KEY);

  const response = await customer.get(`/payment-outcomes/${KEY}`);

  expect(response.body.status).toBe(status);
});

test("the outcome of another user's key is not_received", async () => {
  const { customer, designer, orderFields } = await prepareCheckout(server);
  await postOrder(customer, orderFields, KEY);

  const response = await designer.get(`/payment-outcomes/${KEY}`);

  expect(response.body).toEqual({ status: 'not_received' });
});
