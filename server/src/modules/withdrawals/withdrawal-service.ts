import { type Page, type Withdrawal, getMinimumWithdrawalMinor } from '@toile/contract';

import type { WithdrawalDocument } from './withdrawal-collection.ts';
import { presentWithdrawal } from './withdrawal-presenter.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { isDuplicateKeyError } from '../../persistence/duplicate-key.ts';
import { type IdempotencyFields, createOnce } from '../../persistence/idempotency.ts';
import { createId } from '../../persistence/ids.ts';
import { findPage } from '../../persistence/pagination.ts';
import { requirePaymentProvider } from '../../providers/require-payment-provider.ts';
import { type StoreFunds, calculateStoreFunds } from '../earnings/store-funds.ts';
import type { StoreDocument } from '../stores/store-collection.ts';
import { requireOpenStore } from '../stores/store-service.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { requireStoreId } from '../users/user-service.ts';

function assertWithdrawalAllowed(
  store: StoreDocument,
  { availableMinor, hasPendingWithdrawal }: StoreFunds,
  amountMinor: number,
): void {
  if (amountMinor > availableMinor) {
    const message = `amountMinor ${amountMinor} exceeds availableMinor ${availableMinor}`;
    throw new ApiError('insufficient_balance', message);
  }
  const minimumMinor = getMinimumWithdrawalMinor(store.currency);
  if (amountMinor < minimumMinor) {
    const message = `amountMinor ${amountMinor} is below the minimum of ${minimumMinor}`;
    throw new ApiError('withdrawal_below_minimum', message);
  }
  if (hasPendingWithdrawal) {
    throw new ApiError('withdrawal_pending', `Store ${store._id} has a pending withdrawal`);
  }
  if (store.payoutAccountRef === null) {
    throw new ApiError('payout_account_required', `Store ${store._id} has no payout account`);
  }
}

async function insertWithdrawal(
  context: Context,
  { storeId, amountMinor }: Pick<WithdrawalDocument, 'storeId' | 'amountMinor'>,
  funds: StoreFunds,
  idempotencyFields: IdempotencyFields,
): Promise<WithdrawalDocument> {
  requirePaymentProvider(context);
  const store = await requireOpenStore(context, storeId);
  assertWithdrawalAllowed(store, funds, amountMinor);

  const createdAt = context.clock.getTime();
  const withdrawal: WithdrawalDocument = {
    _id: createId(),
    storeId,
    sequenceNumber: funds.lastSequenceNumber + 1,
    amountMinor,
    currency: store.currency,
    status: 'requested',
    providerRef: null,
    rejectionReason: null,
    nextAttemptAt: createdAt,
    createdAt,
    ...idempotencyFields,
  };
  await context.database.withdrawals.insertOne(withdrawal);
  return withdrawal;
}

export async function requestWithdrawal(
  context: Context,
  user: UserDocument,
  amountMinor: number,
  idempotencyKey?: string,
): Promise<Withdrawal> {
  const storeId = requireStoreId(user);
  const funds = await calculateStoreFunds(context, storeId);
  try {
    const withdrawal = await createOnce(
      context.database.withdrawals,
      { userId: user._id, idempotencyKey, input: { amountMinor } },
      (fields) => insertWithdrawal(context, { storeId, amountMinor }, funds, fields),
    );
    return await presentWithdrawal(context, withdrawal, funds);
  } catch (error) {
    if (!isDuplicateKeyError(error, 'sequenceNumber')) throw error;
    // A concurrent request inserted after `funds` was read; the checks apply to its result.
    return requestWithdrawal(context, user, amountMinor, idempotencyKey);
  }
}

export async function listWithdrawals(
  context: Context,
  user: UserDocument,
  cursor: string | undefined,
): Promise<Page<Withdrawal>> {
  const filter = { storeId: requireStoreId(user) };
  const { items, nextCursor } = await findPage(context.database.withdrawals, filter, { cursor });
  return {
    items: await Promise.all(items.map((withdrawal) => presentWithdrawal(context, withdrawal))),
    nextCursor,
  };
}
