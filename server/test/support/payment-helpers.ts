import { MILLISECONDS_PER_DAY } from '@toile/contract';
import { vi } from 'vitest';

import {
  APPROVED_CARD,
  buildOrderFields,
  createCustomer,
  createDesigner,
  createOrder,
  createProduct,
  requireSuccess,
} from './factories.ts';
import { TEST_CARD_NUMBERS } from '../../dev/fake-payment-provider.ts';

export const DECLINED_CARD = { ...APPROVED_CARD, number: TEST_CARD_NUMBERS.declined };
export const APPROVED_LATE_CARD = { ...APPROVED_CARD, number: TEST_CARD_NUMBERS.approvedLate };
export const DECLINED_LATE_CARD = { ...APPROVED_CARD, number: TEST_CARD_NUMBERS.declinedLate };

/** Everything that `POST /orders` needs. `orderFields` pays with an approved card. */
export async function prepareCheckout(server, productFields) {
  const [designer, customer] = await Promise.all([createDesigner(server), createCustomer(server)]);
  const product = await createProduct(designer, productFields);
  return { designer, customer, product, orderFields: await buildOrderFields(customer, product) };
}

/** An order of 100.00 with a lead time of 21 days, and its two parties. */
export async function prepareOrder(server, { status, priceMinor, ...storeFields } = {}) {
  const [designer, customer] = await Promise.all([
    createDesigner(server, storeFields),
    createCustomer(server),
  ]);
  const order = await createOrder(server, { designer, customer, status, priceMinor });
  return { designer, customer, order };
}

/** Like `prepareOrder`, completed by the customer's confirmation of receipt. */
export async function prepareReleasedOrder(server, options) {
  const scenario = await prepareOrder(server, { ...options, status: 'shipped' });
  await requireSuccess(patchStatus(scenario.customer, scenario.order, 'completed'));
  return scenario;
}

export function patchStatus(user, order, status, fields) {
  return user.patch(`/orders/${order.id}/status`, { status, ...fields });
}

export function getOrder(user, order) {
  return requireSuccess(user.get(`/orders/${order.id}`));
}

export async function listItems(user, url) {
  return (await requireSuccess(user.get(url))).items;
}

export function postProblemReport(customer, order, fields, headers) {
  const body = { kind: 'fit', text: 'The waist is tight.', ...fields };
  return customer.post(`/orders/${order.id}/problem-reports`, body, headers);
}

export function advanceTimeAndRunJobs(server, durationMs) {
  server.clock.advanceBy(durationMs);
  return server.runJobs();
}

/** Moves the clock in steps shorter than a session's lifetime, renewing the sessions of `users`. */
export async function advanceDays(server, dayCount, users) {
  for (let remainingCount = dayCount; remainingCount > 0; remainingCount -= 20) {
    server.clock.advanceBy(Math.min(remainingCount, 20) * MILLISECONDS_PER_DAY);
    await Promise.all(users.map((user) => requireSuccess(user.get('/me'))));
  }
}

/** The next call of the provider's method takes effect, but its caller gets an error. */
export function dropNextResponse(server, methodName) {
  const callMethod = server.paymentProvider[methodName].bind(server.paymentProvider);
  vi.spyOn(server.paymentProvider, methodName).mockImplementationOnce(async (input) => {
    await callMethod(input);
    throw new Error('Connection reset');
  });
}

/** The next call of the provider's method fails without effect. Returns the spy. */
export function dropNextRequest(server, methodName) {
  return vi
    .spyOn(server.paymentProvider, methodName)
    .mockRejectedValueOnce(new Error('Connection refused'));
}

/** Suspends the next call of `target[methodName]`, before it takes effect, until `resume()`. */
export function pauseNextCall(target, methodName) {
  const callMethod = target[methodName].bind(target);
  const started = Promise.withResolvers();
  const resumed = Promise.withResolvers();
  vi.spyOn(target, methodName).mockImplementationOnce(async (...parameters) => {
    started.resolve();
    await resumed.promise;
    return callMethod(...parameters);
  });
  return { startedPromise: started.promise, resume: resumed.resolve };
}
