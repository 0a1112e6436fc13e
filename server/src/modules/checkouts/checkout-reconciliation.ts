import { MILLISECONDS_PER_DAY } from '@toile/contract';

import type { CheckoutDocument } from './checkout-collection.ts';
import { declineCheckout, finalizeCheckout } from './checkout-settlement.ts';
import type { Context } from '../../context.ts';
import { processDueDocuments } from '../../jobs/due-documents.ts';
import { requirePaymentProvider } from '../../providers/require-payment-provider.ts';
import { sendNotification } from '../notifications/notification-service.ts';
import { refundPayment } from '../orders/refund-service.ts';

/** A checkout whose card has not reached the provider by this age is declined. */
const CONFIRMATION_TIMEOUT_MS = 30_000;
/** Until this age, such a checkout is polled in case a delayed confirmation is approved. */
const LATE_APPROVAL_PERIOD_MS = 7 * MILLISECONDS_PER_DAY;

async function declineAndNotify(context: Context, checkout: CheckoutDocument): Promise<void> {
  if (!(await declineCheckout(context, checkout._id))) return;
  await sendNotification(context, {
    userId: checkout.customerId,
    event: { type: 'checkout_declined', checkoutId: checkout._id },
  });
}

/** Sets when the checkout is next polled; null ends the polling. A pending refund keeps its date. */
async function scheduleDeclinedCheckout(
  context: Context,
  checkoutId: string,
  nextAttemptAt: Date | null,
): Promise<void> {
  await context.database.checkouts.updateOne(
    { _id: checkoutId, status: 'declined', refundStatus: null },
    nextAttemptAt ? { $set: { nextAttemptAt } } : { $unset: { nextAttemptAt: true } },
  );
}

async function refundLateApproval(
  context: Context,
  checkout: CheckoutDocument,
  paymentRef: string,
): Promise<void> {
  const { checkouts } = context.database;
  const filter = { _id: checkout._id, status: 'declined' } as const;
  await checkouts.updateOne(
    { ...filter, refundStatus: null },
    { $set: { refundStatus: 'pending', nextAttemptAt: context.clock.getTime() } },
  );
  await refundPayment(context, { ...checkout, paymentRef });
  await checkouts.updateOne(filter, {
    $set: { refundStatus: 'refunded' },
    $unset: { nextAttemptAt: true },
  });
}

async function expireUnconfirmedCheckout(
  context: Context,
  checkout: CheckoutDocument,
): Promise<void> {
  const timeMs = context.clock.getTime().getTime();
  const ageMs = timeMs - checkout.createdAt.getTime();
  if (ageMs < CONFIRMATION_TIMEOUT_MS) return;
  await declineAndNotify(context, checkout);
  // Waiting for the checkout's age doubles the polling interval on each attempt.
  const nextAttemptAt = ageMs < LATE_APPROVAL_PERIOD_MS ? new Date(timeMs + ageMs) : null;
  await scheduleDeclinedCheckout(context, checkout._id, nextAttemptAt);
}

async function reconcileCheckout(context: Context, checkout: CheckoutDocument): Promise<void> {
  const payment = await requirePaymentProvider(context).getPayment(checkout._id);
  if (payment === null || payment.status === 'created') {
    await expireUnconfirmedCheckout(context, checkout);
  } else if (payment.status === 'declined') {
    await declineAndNotify(context, checkout);
    await scheduleDeclinedCheckout(context, checkout._id, null);
  } else if (payment.status === 'approved') {
    const order = await finalizeCheckout(context, checkout, payment.paymentRef);
    if (!order) await refundLateApproval(context, checkout, payment.paymentRef);
  }
}

/** The callback only names a checkout; its result comes from `getPayment`. */
export async function handlePaymentCallback(context: Context, checkoutId: string): Promise<void> {
  const checkout = await context.database.checkouts.findOne({
    _id: checkoutId,
    status: { $ne: 'approved' },
    refundStatus: { $ne: 'refunded' },
  });
  if (checkout) await reconcileCheckout(context, checkout);
}

export async function reconcileCheckouts(context: Context): Promise<void> {
  const { checkouts } = context.database;
  await processDueDocuments(context, checkouts, 'nextAttemptAt', reconcileCheckout);
}
