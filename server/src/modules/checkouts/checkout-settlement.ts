// The two ways in which a pending checkout ends. Their filters exclude each other, so a payment
// never has both an order and a late-approval refund.
import type { MatchKeysAndValues } from 'mongodb';

import type { CheckoutDocument } from './checkout-collection.ts';
import type { Context } from '../../context.ts';
import { upsertPurchaseClient } from '../clients/purchase-client.ts';
import { ERASED_CUSTOMER_DETAILS, type OrderDocument } from '../orders/order-collection.ts';
import { notifyStatusChange } from '../orders/order-notifications.ts';
import { insertOrder } from '../orders/order-service.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { loadUserSummaries } from '../users/user-presenter.ts';

/**
 * Creates the order for an approved payment. Safe to repeat and to run concurrently.
 * Returns null if the checkout was already declined. Passing `customer` saves a query.
 */
export async function finalizeCheckout(
  context: Context,
  checkout: CheckoutDocument,
  paymentRef: string,
  customer?: UserDocument,
): Promise<OrderDocument | null> {
  const { checkouts, orders } = context.database;
  const { _id, storeId, customerId } = checkout;
  const [{ matchedCount }, getUserSummary] = await Promise.all([
    checkouts.updateOne({ _id, status: 'pending' }, { $set: { approvedPaymentRef: paymentRef } }),
    loadUserSummaries(context, [customerId], customer),
  ]);
  if (matchedCount === 0) return orders.findOne({ _id });

  const name = getUserSummary(customerId).displayName;
  const [order] = await Promise.all([
    insertOrder(context, _id, checkout, paymentRef),
    upsertPurchaseClient(context, { storeId, userId: customerId, name }),
  ]);
  // Last: until this write, reconcileCheckouts repeats the steps above after a crash.
  const { modifiedCount } = await checkouts.updateOne(
    { _id, status: 'pending' },
    { $set: { status: 'approved', isListed: false }, $unset: { nextAttemptAt: true } },
  );
  if (modifiedCount === 1) await notifyStatusChange(context, order, 'customer');
  return order;
}

/**
 * Returns whether this call declined the checkout. `nextAttemptAt` stays, so reconcileCheckouts
 * refunds the payment if the provider approves it after all.
 */
export async function declineCheckout(
  context: Context,
  checkoutId: string,
  changes: MatchKeysAndValues<CheckoutDocument> = {},
): Promise<boolean> {
  const { modifiedCount } = await context.database.checkouts.updateOne(
    { _id: checkoutId, status: 'pending', approvedPaymentRef: null },
    // No order needs the details, and account deletion may have finished before the insert.
    { $set: { status: 'declined', ...ERASED_CUSTOMER_DETAILS, ...changes } },
  );
  return modifiedCount === 1;
}
