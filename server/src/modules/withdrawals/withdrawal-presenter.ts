import type { Withdrawal } from '@toile/contract';

import type { WithdrawalDocument } from './withdrawal-collection.ts';
import type { Context } from '../../context.ts';
import { type StoreFunds, calculateStoreFunds, findReleaseTime } from '../earnings/store-funds.ts';

async function calculateExpectedTime(
  context: Context,
  { storeId, status, sequenceNumber, amountMinor }: WithdrawalDocument,
  knownFunds: StoreFunds | undefined,
): Promise<Date | null> {
  if (status !== 'requested') return null;
  const funds = knownFunds ?? (await calculateStoreFunds(context, storeId));
  // `knownFunds` may precede the insert. Unlike paidOutMinor, withdrawnMinor does not change if
  // the payout starts between the two reads.
  const isIncluded = sequenceNumber <= funds.lastSequenceNumber;
  const totalMinor = funds.withdrawnMinor + (isIncluded ? 0 : amountMinor);
  return findReleaseTime(funds, totalMinor, context.clock.getTime());
}

/** Without `knownFunds`, queries for a `requested` withdrawal, of which a store has at most one. */
export async function presentWithdrawal(
  context: Context,
  withdrawal: WithdrawalDocument,
  knownFunds?: StoreFunds,
): Promise<Withdrawal> {
  const expectedAt = await calculateExpectedTime(context, withdrawal, knownFunds);
  return {
    ...withdrawal,
    id: withdrawal._id,
    expectedAt: expectedAt?.toISOString() ?? null,
    createdAt: withdrawal.createdAt.toISOString(),
  };
}
