// What one customer, their designer and the provider's callbacks do for a purchase.
import { randomUUID } from 'node:crypto';

import { retryRequest } from './api-cluster.ts';
import { createDevSettings } from '../../dev/dev-settings.ts';
import { createCallbackRequest } from '../../dev/fake-payment-routes.ts';
import { APPROVED_CARD, postOrder, requireSuccess } from '../support/factories.ts';
import { createMany } from '../support/list-helpers.ts';
import {
  APPROVED_LATE_CARD,
  DECLINED_CARD,
  DECLINED_LATE_CARD,
  patchStatus,
} from '../support/order-helpers.ts';

// The list lengths and the divisors in runPurchase are coprime, so every combination occurs.
const CARDS = [
  ...Array(7).fill(APPROVED_CARD),
  APPROVED_LATE_CARD,
  APPROVED_LATE_CARD,
  DECLINED_CARD,
  DECLINED_LATE_CARD,
];
const FOLLOW_UPS = [cancelOrder, cancelOrder, completeAndWithdraw, null, null, null, null];

export function sendCallback(cluster, checkoutId) {
  const secret = createDevSettings('').paymentCallbackSecret;
  const request = createCallbackRequest(secret, checkoutId, new Date());
  return cluster.sendRequest({ ...request, body: JSON.parse(request.body) });
}

/** Both parties cancel at once. */
async function cancelOrder({ customer, designer }, order) {
  await Promise.all(
    [customer, designer].map((user) =>
      requireSuccess(retryRequest(() => patchStatus(user, order, 'cancelled'))),
    ),
  );
}

/** The designer then requests the whole balance twice at once. */
async function completeAndWithdraw({ customer, designer }, order) {
  for (const status of ['confirmed', 'in_progress', 'ready', 'shipped']) {
    await requireSuccess(retryRequest(() => patchStatus(designer, order, status)));
  }
  await requireSuccess(retryRequest(() => patchStatus(customer, order, 'completed')));
  const { body } = await retryRequest(() => designer.get('/balance'));
  await createMany(2, () => {
    const headers = { 'idempotency-key': randomUUID() };
    const fields = { amountMinor: body.availableMinor };
    return retryRequest(() => designer.post('/withdrawals', fields, headers));
  });
}

/** Resolves to the checkout's last response and its time. */
export async function runPurchase(cluster, purchase) {
  const { index, customer, orderFields } = purchase;
  const idempotencyKey = randomUUID();
  const card = CARDS[index % CARDS.length];
  const sendCheckout = () => postOrder(customer, { ...orderFields, card }, idempotencyKey);
  // A customer who does not retry leaves the recovery to the server's jobs.
  const response = await (index % 2 === 0 ? retryRequest(sendCheckout) : sendCheckout());
  const responseTime = Date.now();

  const { order, checkoutId = order?.id } = response.body ?? {};
  if (checkoutId && index % 3 === 0) await createMany(2, () => sendCallback(cluster, checkoutId));
  if (order) await FOLLOW_UPS[index % FOLLOW_UPS.length]?.(purchase, order);
  return { ...response, responseTime };
}
