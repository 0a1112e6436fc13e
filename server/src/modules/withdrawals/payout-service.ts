import type { RejectionReason } from '@toile/contract';

import type { WithdrawalDocument } from './withdrawal-collection.ts';
import { ApiError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { processDueDocuments } from '../../jobs/due-documents.ts';
import { requirePaymentProvider } from '../../providers/require-payment-provider.ts';
import { calculateStoreFunds } from '../earnings/store-funds.ts';

/** Changes nothing once the withdrawal is `processing`: the provider may have paid it. */
async function rejectIfRequested(
  context: Context,
  withdrawalId: string,
  rejectionReason: RejectionReason,
): Promise<void> {
  await context.database.withdrawals.updateOne(
    { _id: withdrawalId, status: 'requested' },
    { $set: { status: 'rejected', rejectionReason }, $unset: { nextAttemptAt: true } },
  );
}

/** For support: rejects a `requested` withdrawal. Safe to repeat. */
export async function rejectWithdrawal(
  context: Context,
  withdrawalId: string,
): Promise<WithdrawalDocument> {
  await rejectIfRequested(context, withdrawalId, 'support');
  const withdrawal = await context.database.withdrawals.findOne({ _id: withdrawalId });
  if (!withdrawal) throw createNotFoundError('Withdrawal', withdrawalId);
  if (withdrawal.status !== 'rejected') {
    throw new ApiError('invalid_transition', `Withdrawal ${withdrawalId} is ${withdrawal.status}`);
  }
  return withdrawal;
}

/** Returns the withdrawal as `processing`, or null if it must wait or was rejected. */
async function startProcessing(
  context: Context,
  { _id, storeId, amountMinor }: WithdrawalDocument,
): Promise<WithdrawalDocument | null> {
  const { stores, users, withdrawals } = context.database;
  const store = await stores.findOne({ _id: storeId });
  const owner = store && (await users.findOne({ _id: store.ownerId }));
  // Account deletion either clears the flag on seeing this withdrawal, or removes the owner.
  if (owner?.deletingAt) return null;
  if (owner?.isSuspended) return null;
  if (!owner || !store.payoutAccountRef) {
    await rejectIfRequested(context, _id, 'support');
    return null;
  }

  const funds = await calculateStoreFunds(context, storeId);
  if (funds.availableMinor < 0) {
    await rejectIfRequested(context, _id, 'negative_balance');
    return null;
  }
  if (funds.releasedMinor - funds.paidOutMinor < amountMinor) return null;
  return withdrawals.findOneAndUpdate(
    { _id, status: 'requested' },
    { $set: { status: 'processing', payoutAccountRef: store.payoutAccountRef } },
    { returnDocument: 'after' },
  );
}

/** Only a definite result from the provider ends `processing`. */
async function sendPayout(context: Context, withdrawal: WithdrawalDocument): Promise<void> {
  const { _id, amountMinor, currency, payoutAccountRef } = withdrawal;
  if (!payoutAccountRef) throw new Error(`Withdrawal ${_id} has no payoutAccountRef`);
  const provider = requirePaymentProvider(context);
  const transfer = { amountMinor, currency, payoutAccountRef, idempotencyKey: `payout:${_id}` };
  const { status, payoutRef } =
    (await provider.getPayout(_id)) ??
    (await provider.createPayout({ ...transfer, reference: _id }));
  if (status === 'pending') return;

  const rejectionReason = status === 'rejected' ? 'provider_rejected' : null;
  await context.database.withdrawals.updateOne(
    { _id, status: 'processing' },
    {
      $set: { status, providerRef: payoutRef, rejectionReason },
      $unset: { nextAttemptAt: true, payoutAccountRef: true },
    },
  );
}

async function processWithdrawal(context: Context, withdrawal: WithdrawalDocument): Promise<void> {
  const processingWithdrawal =
    withdrawal.status === 'requested' ? await startProcessing(context, withdrawal) : withdrawal;
  if (processingWithdrawal) await sendPayout(context, processingWithdrawal);
}

export async function processWithdrawals(context: Context): Promise<void> {
  const { withdrawals } = context.database;
  await processDueDocuments(context, withdrawals, 'nextAttemptAt', processWithdrawal);
}
