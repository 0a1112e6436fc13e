import type { Withdrawal } from '@toile/contract';

import type { WithdrawalDocument } from './withdrawal-collection.ts';
import type { Context } from '../../context.ts';
import { calculateStoreFunds, findCoverageTime } from '../earnings/store-funds.ts';

async function calculateExpectedTime(
  context: Context,
  { storeId, status, amountMinor }: WithdrawalDocument,
): Promise<Date | null> {
  if (status !== 'requested') return null;
  const funds = await calculateStoreFunds(context, storeId);
  return findCoverageTime(funds, amountMinor, context.clock.getTime());
}

/** Queries only for a `requested` withdrawal, of which a store has at most one. */
export async function presentWithdrawal(
  context: Context,
  withdrawal: WithdrawalDocument,
): Promise<Withdrawal> {
  const expectedAt = await calculateExpectedTime(context, withdrawal);
  return {
    ...withdrawal,
    id: withdrawal._id,
    expectedAt: expectedAt?.toISOString() ?? null,
    createdAt: withdrawal.createdAt.toISOString(),
  };
}
