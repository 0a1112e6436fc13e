import {
  ACTIVE_ORDER_STATUSES,
  type DeletionBlocker,
  type DeletionCheck,
  deletionBlockerSchema,
  getMinimumWithdrawalMinor,
} from '@toile/contract';
import type { Collection, Document } from 'mongodb';

import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import { calculateStoreFunds } from '../earnings/store-funds.ts';
import type { StoreDocument } from '../stores/store-collection.ts';

type BlockerConditions = Partial<Record<DeletionBlocker, Document>>;

const CHECKOUT_CONDITIONS: BlockerConditions = {
  pending_checkout: { $eq: ['$status', 'pending'] },
  pending_refund: { $eq: ['$refundStatus', 'pending'] },
};

const ORDER_CONDITIONS: BlockerConditions = {
  open_order: { $in: ['$status', ACTIVE_ORDER_STATUSES] },
  open_problem_report: { $eq: ['$hasOpenReport', true] },
  pending_refund: { $eq: ['$refund.status', 'pending'] },
};

/** One query for all `conditions`, so a document that moves from one to another is not missed. */
async function findBlockers<Schema extends Document>(
  collection: Collection<Schema>,
  filter: Document,
  conditions: BlockerConditions,
): Promise<DeletionBlocker[]> {
  const accumulators = Object.fromEntries(
    Object.entries(conditions).map(([blocker, condition]) => [blocker, { $max: condition }]),
  );
  const [matches] = await collection
    .aggregate([{ $match: filter }, { $group: { _id: null, ...accumulators } }], GROUP_OPTIONS)
    .toArray();
  return deletionBlockerSchema.options.filter((blocker) => matches?.[blocker]);
}

async function checkStoreFunds(context: Context, store: StoreDocument): Promise<DeletionCheck> {
  const { currency } = store;
  const { availableMinor, hasPendingWithdrawal } = await calculateStoreFunds(context, store._id);
  const isWithdrawable = availableMinor >= getMinimumWithdrawalMinor(currency);
  const blockers: DeletionBlocker[] = [];
  if (hasPendingWithdrawal) blockers.push('pending_withdrawal');
  if (isWithdrawable) blockers.push('withdrawable_balance');
  const isForfeited = availableMinor > 0 && !isWithdrawable;
  return {
    blockers,
    forfeitedBalance: isForfeited ? { amountMinor: availableMinor, currency } : null,
  };
}

export async function checkAccountDeletion(
  context: Context,
  userId: string,
): Promise<DeletionCheck> {
  const { checkouts, orders, stores } = context.database;
  const store = await stores.findOne({ ownerId: userId });
  const filter = { $or: [{ customerId: userId }, ...(store ? [{ storeId: store._id }] : [])] };

  // Sequential: a checkout becomes an order and then a balance, so a later read sees what an
  // earlier read no longer matches.
  const checkoutBlockers = await findBlockers(checkouts, filter, CHECKOUT_CONDITIONS);
  const orderBlockers = await findBlockers(orders, filter, ORDER_CONDITIONS);
  const fundsCheck = store && (await checkStoreFunds(context, store));

  const blockers = [...checkoutBlockers, ...orderBlockers, ...(fundsCheck?.blockers ?? [])];
  return {
    blockers: deletionBlockerSchema.options.filter((blocker) => blockers.includes(blocker)),
    forfeitedBalance: fundsCheck?.forfeitedBalance ?? null,
  };
}
