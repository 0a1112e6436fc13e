import type {
  Card,
  Checkout,
  CheckoutResult,
  OrderFields,
  Page,
  PaymentOutcome,
} from '@toile/contract';

import type { CheckoutDocument } from './checkout-collection.ts';
import { declineCheckout, finalizeCheckout } from './checkout-settlement.ts';
import { createOrderSnapshot } from './order-snapshot.ts';
import { ApiError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { isDuplicateKeyError } from '../../persistence/duplicate-key.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import {
  type IdempotencyFields,
  createOnce,
  createStoredKey,
} from '../../persistence/idempotency.ts';
import { createId } from '../../persistence/ids.ts';
import { findPage } from '../../persistence/pagination.ts';
import type { Payment } from '../../providers/payment-provider.ts';
import {
  ignoreProviderFailure,
  requirePaymentProvider,
} from '../../providers/require-payment-provider.ts';
import { presentOrder } from '../orders/order-presenter.ts';
import { getOrder } from '../orders/order-service.ts';
import { loadStoreSummaries } from '../stores/store-presenter.ts';
import type { UserDocument } from '../users/user-collection.ts';

/** Most requests settle their own checkout before reconcileCheckouts first polls it. */
const RECONCILIATION_DELAY_MS = 5000;

async function insertCheckout(
  context: Context,
  identity: Pick<CheckoutDocument, '_id' | 'customerId'> & IdempotencyFields,
  fields: OrderFields,
): Promise<CheckoutDocument> {
  requirePaymentProvider(context);
  const snapshot = await createOrderSnapshot(context, identity.customerId, fields);
  const createdAt = context.clock.getTime();
  const checkout: CheckoutDocument = {
    ...identity,
    ...snapshot,
    status: 'pending',
    approvedPaymentRef: null,
    isListed: true,
    refundStatus: null,
    nextAttemptAt: new Date(createdAt.getTime() + RECONCILIATION_DELAY_MS),
    createdAt,
  };
  await context.database.checkouts.insertOne(checkout).catch((error: unknown) => {
    if (!isDuplicateKeyError(error, 'productId')) throw error;
    throw new ApiError('checkout_pending', `A checkout of product ${fields.productId} is pending`);
  });
  return checkout;
}

/** Runs after the insert, so either this check sees `deletingAt` or deletion sees the checkout. */
async function assertPartiesActive(context: Context, checkout: CheckoutDocument): Promise<void> {
  const userIds = [checkout.customerId, checkout.designerId];
  const activeCount = await context.database.users.countDocuments(
    {
      _id: { $in: userIds },
      deletingAt: { $exists: false },
    },
    GROUP_OPTIONS,
  );
  if (activeCount < userIds.length) {
    throw new ApiError('not_found', `A party to checkout ${checkout._id} is deleting the account`);
  }
}

/** Returns null if the outcome is unknown. Both provider calls are idempotent per checkout. */
async function chargeCard(
  context: Context,
  checkout: CheckoutDocument,
  { card, isRetry }: { card: Card; isRetry: boolean },
): Promise<Payment | null> {
  const provider = requirePaymentProvider(context);
  const { _id, amountMinor, currency } = checkout;
  let payment: Payment;
  try {
    await assertPartiesActive(context, checkout);
    const idempotencyKey = `payment:${_id}`;
    payment = await provider.createPayment({
      reference: _id,
      amountMinor,
      currency,
      idempotencyKey,
    });
  } catch (error) {
    // An earlier request may have sent the card, so only the first request can rule out a charge.
    if (isRetry) return null;
    // Replacing the key lets the app repeat the request with it.
    const changes = { isListed: false, idempotencyKey: `released:${_id}` };
    if (await declineCheckout(context, _id, changes)) throw error;
    return null;
  }
  if (payment.status !== 'created') return payment;
  return provider
    .confirmPayment({ paymentRef: payment.paymentRef, card, idempotencyKey: `confirm:${_id}` })
    .catch(ignoreProviderFailure);
}

async function getStoredResult(
  context: Context,
  user: UserDocument,
  checkoutId: string,
): Promise<CheckoutResult> {
  const checkout = await context.database.checkouts.findOne({ _id: checkoutId });
  if (checkout?.status === 'pending') return { status: 'pending', checkoutId };
  if (checkout?.status === 'declined') {
    throw new ApiError('payment_declined', `The payment of checkout ${checkoutId} was declined`);
  }
  return { status: 'approved', order: await getOrder(context, user, checkoutId) };
}

/** A repeated `idempotencyKey` returns the stored result, or resumes a pending checkout. */
export async function placeOrder(
  context: Context,
  user: UserDocument,
  { card, ...fields }: OrderFields & { card: Card },
  idempotencyKey: string,
): Promise<CheckoutResult> {
  const { checkouts } = context.database;
  const identity = { _id: createId(), customerId: user._id };
  // Insert before charging: reconcileCheckouts uses the checkout's id to recover after a crash.
  const checkout = await createOnce(
    checkouts,
    { userId: user._id, idempotencyKey, input: fields },
    (idempotencyFields) => insertCheckout(context, { ...identity, ...idempotencyFields }, fields),
  );
  const { _id } = checkout;
  if (checkout.status !== 'pending') return getStoredResult(context, user, _id);

  const payment = await chargeCard(context, checkout, { card, isRetry: _id !== identity._id });
  if (payment?.status === 'approved') {
    const order = await finalizeCheckout(context, checkout, payment.paymentRef, user);
    if (order) return { status: 'approved', order: await presentOrder(context, user, order) };
  } else if (payment?.status === 'declined') {
    await declineCheckout(context, _id);
    // The response reports this decline, even if a callback recorded it first.
    await checkouts.updateOne(
      { _id, status: 'declined' },
      { $set: { isListed: false }, $unset: { nextAttemptAt: true } },
    );
  }
  return getStoredResult(context, user, _id);
}

export async function getPaymentOutcome(
  context: Context,
  user: UserDocument,
  idempotencyKey: string,
): Promise<PaymentOutcome> {
  const checkout = await context.database.checkouts.findOne({
    idempotencyKey: createStoredKey(user._id, idempotencyKey),
  });
  if (!checkout) return { status: 'not_received' };
  if (checkout.status === 'declined') return { status: 'declined' };
  if (checkout.status === 'pending') return { status: 'pending', checkoutId: checkout._id };
  return { status: 'approved', order: await getOrder(context, user, checkout._id) };
}

export async function listCheckouts(
  context: Context,
  user: UserDocument,
  cursor: string | undefined,
): Promise<Page<Checkout>> {
  const filter = { customerId: user._id, isListed: true };
  const { items, nextCursor } = await findPage(context.database.checkouts, filter, { cursor });
  const getStoreSummary = await loadStoreSummaries(
    context,
    items.map(({ storeId }) => storeId),
  );
  return {
    items: items.map((checkout) => ({
      ...checkout,
      id: checkout._id,
      status: checkout.status === 'declined' ? 'declined' : 'pending',
      store: getStoreSummary(checkout.storeId),
      createdAt: checkout.createdAt.toISOString(),
    })),
    nextCursor,
  };
}

export async function dismissCheckout(
  context: Context,
  user: UserDocument,
  checkoutId: string,
): Promise<void> {
  const { matchedCount } = await context.database.checkouts.updateOne(
    { _id: checkoutId, customerId: user._id, status: 'declined' },
    { $set: { isListed: false } },
  );
  if (matchedCount === 0) throw createNotFoundError('Declined checkout', checkoutId);
}
