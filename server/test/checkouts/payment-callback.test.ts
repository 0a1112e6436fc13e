import { expect, test, vi } from 'vitest';

import { createCallbackRequest } from '../../dev/fake-payment-routes.ts';
import { postOrder } from '../support/factories.ts';
import { createMany, listItems } from '../support/list-helpers.ts';
import { APPROVED_LATE_CARD, DECLINED_CARD, prepareCheckout } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

const UNKNOWN_ID = 'a'.repeat(24);

function buildCallback(
  reference,
  { secret = server.settings.paymentCallbackSecret, offsetMs = 0 } = {},
) {
  return createCallbackRequest(
    secret,
    reference,
    new Date(server.clock.getTime().getTime() + offsetMs),
  );
}

async function createPendingCheckout() {
  const { customer, orderFields } = await prepareCheckout(server);
  const { body } = await postOrder(customer, { ...orderFields, card: APPROVED_LATE_CARD });
  return { customer, checkoutId: body.checkoutId };
}

/** Sends the callback for the next payment before `confirmPayment` returns. */
function sendEarlyCallback() {
  const confirmPayment = server.paymentProvider.confirmPayment.bind(server.paymentProvider);
  vi.spyOn(server.paymentProvider, 'confirmPayment').mockImplementationOnce(async (input) => {
    const payment = await confirmPayment(input);
    await server.sendRequest(buildCallback(payment.paymentRef.replace('payment_', '')));
    return payment;
  });
}

test('ten concurrent callbacks create one order', async () => {
  const { customer, checkoutId } = await createPendingCheckout();
  server.clock.advanceBy(5000);

  await createMany(10, () => server.sendRequest(buildCallback(checkoutId)));

  expect(await listItems(customer, '/orders')).toMatchObject([{ id: checkoutId }]);
  expect(await server.paymentProvider.listPayments()).toMatchObject([{ refundCount: 0 }]);
});

test('a callback creates no order while the provider reports the payment as pending', async () => {
  const { customer, checkoutId } = await createPendingCheckout();

  await server.sendRequest(buildCallback(checkoutId));

  expect(await listItems(customer, '/orders')).toEqual([]);
});

test('a callback before the response yields the order that the response returns', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  sendEarlyCallback();

  const { body } = await postOrder(customer, orderFields);

  expect(await listItems(customer, '/orders')).toEqual([body.order]);
});

test('a callback before the response does not list an immediate decline', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  sendEarlyCallback();

  await postOrder(customer, { ...orderFields, card: DECLINED_CARD });

  expect(await listItems(customer, '/checkouts')).toEqual([]);
});

test('a callback during an outage answers 503, so that its sender can repeat it', async () => {
  const { checkoutId } = await createPendingCheckout();
  await server.paymentProvider.setAvailability(false);

  expect((await server.sendRequest(buildCallback(checkoutId))).status).toBe(503);
});

test.each([
  [0, 204],
  [-300_000, 204],
  [-301_000, 401],
  [301_000, 401],
])('a timestamp offset of %d ms answers %d', async (offsetMs, expectedStatus) => {
  const response = await server.sendRequest(buildCallback(UNKNOWN_ID, { offsetMs }));

  expect(response.status).toBe(expectedStatus);
});

test('refuses a signature made with another secret', async () => {
  const response = await server.sendRequest(buildCallback(UNKNOWN_ID, { secret: 'other' }));

  expect(response.body.error.code).toBe('invalid_signature');
});

test.each([
  ['another body', { body: `{"reference":"${'b'.repeat(24)}"}` }],
  ['no signature headers', { headers: { 'content-type': 'application/json' } }],
  ['no body or headers', { body: undefined, headers: {} }],
])('refuses a callback with %s', async (_description, changes) => {
  const response = await server.sendRequest({ ...buildCallback(UNKNOWN_ID), ...changes });

  expect(response.body.error.code).toBe('invalid_signature');
});

test('refuses a signed body whose reference is not an id', async () => {
  const response = await server.sendRequest(buildCallback({ $ne: null }));

  expect(response.body.error.code).toBe('validation_failed');
});
