// A store's funds are computed from its orders and withdrawals on each read, never kept as counters.
import type { WithdrawalStatus } from '@toile/contract';
import type { Document } from 'mongodb';

import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import { EARNINGS_INDEX_KEY } from '../orders/order-collection.ts';

export interface EarningsGroup<Key> {
  _id: Key;
  orderCount: number;
  amountMinor: number;
}

export interface WithdrawalTotals {
  /** Every withdrawal that was not rejected. */
  withdrawnMinor: number;
  /** Withdrawals that are `processing` or `paid`. */
  paidOutMinor: number;
  hasPendingWithdrawal: boolean;
  lastSequenceNumber: number;
}

export interface StoreFunds extends WithdrawalTotals {
  /** Negative if a refund removed earnings that were already withdrawn. */
  availableMinor: number;
  releasedMinor: number;
  /** Earnings of orders with an open problem report. */
  heldMinor: number;
  /** The other unreleased earnings, earliest first. */
  upcomingReleases: { releaseAt: Date; amountMinor: number }[];
}

export function sumAmounts(items: { amountMinor: number }[]): number {
  return items.reduce((totalMinor, { amountMinor }) => totalMinor + amountMinor, 0);
}

/** Sums the earnings of completed orders by `keyExpression`, over fields of EARNINGS_INDEX_KEY. */
export function groupEarnings<Key>(
  context: Context,
  storeId: string,
  keyExpression: Document,
): Promise<EarningsGroup<Key>[]> {
  const group = {
    _id: keyExpression,
    orderCount: { $sum: 1 },
    amountMinor: { $sum: { $subtract: ['$amountMinor', '$feeMinor'] } },
  };
  return context.database.orders
    .aggregate<EarningsGroup<Key>>(
      [{ $match: { storeId, status: 'completed' } }, { $group: group }],
      { hint: EARNINGS_INDEX_KEY, ...GROUP_OPTIONS },
    )
    .toArray();
}

export async function calculateWithdrawalTotals(
  context: Context,
  storeId: string,
): Promise<WithdrawalTotals> {
  const groups = await context.database.withdrawals
    .aggregate<{ _id: WithdrawalStatus; amountMinor: number; sequenceNumber: number }>(
      [
        { $match: { storeId } },
        {
          $group: {
            _id: '$status',
            amountMinor: { $sum: '$amountMinor' },
            sequenceNumber: { $max: '$sequenceNumber' },
          },
        },
      ],
      // In this order, a withdrawal that the scan misses has a number above lastSequenceNumber.
      { hint: { storeId: 1, sequenceNumber: 1 }, ...GROUP_OPTIONS },
    )
    .toArray();
  return {
    withdrawnMinor: sumAmounts(groups.filter(({ _id }) => _id !== 'rejected')),
    paidOutMinor: sumAmounts(groups.filter(({ _id }) => _id === 'processing' || _id === 'paid')),
    hasPendingWithdrawal: groups.some(({ _id }) => _id === 'requested' || _id === 'processing'),
    lastSequenceNumber: Math.max(0, ...groups.map(({ sequenceNumber }) => sequenceNumber)),
  };
}

export async function calculateStoreFunds(context: Context, storeId: string): Promise<StoreFunds> {
  const time = context.clock.getTime();
  const [groups, withdrawalTotals] = await Promise.all([
    // Released orders share the key `time`; held orders have the key null.
    groupEarnings<Date | null>(context, storeId, {
      $cond: ['$hasOpenReport', null, { $max: ['$earningsReleaseAt', time] }],
    }),
    calculateWithdrawalTotals(context, storeId),
  ]);
  const releases = groups
    .flatMap(({ _id, amountMinor }) => (_id ? [{ releaseAt: _id, amountMinor }] : []))
    .sort((first, second) => first.releaseAt.getTime() - second.releaseAt.getTime());
  return {
    ...withdrawalTotals,
    availableMinor: sumAmounts(groups) - withdrawalTotals.withdrawnMinor,
    releasedMinor: sumAmounts(releases.filter(({ releaseAt }) => releaseAt <= time)),
    heldMinor: sumAmounts(groups.filter(({ _id }) => _id === null)),
    upcomingReleases: releases.filter(({ releaseAt }) => releaseAt > time),
  };
}

/** When released earnings will reach `totalMinor`; null if that needs held earnings. */
export function findReleaseTime(funds: StoreFunds, totalMinor: number, time: Date): Date | null {
  let { releasedMinor } = funds;
  if (releasedMinor >= totalMinor) return time;
  for (const { releaseAt, amountMinor } of funds.upcomingReleases) {
    releasedMinor += amountMinor;
    if (releasedMinor >= totalMinor) return releaseAt;
  }
  return null;
}
