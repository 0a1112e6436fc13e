import type { RejectionReason, WithdrawalStatus } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

import { type IdempotencyFields, idempotencyIndex } from '../../persistence/idempotency.ts';

/** Never deleted: the contiguous `sequenceNumber` serializes a store's concurrent requests. */
export interface WithdrawalDocument extends IdempotencyFields {
  _id: string;
  storeId: string;
  sequenceNumber: number;
  amountMinor: number;
  currency: string;
  status: WithdrawalStatus;
  providerRef: string | null;
  rejectionReason: RejectionReason | null;
  /** Fixed on entering `processing`, so every attempt sends the provider the same payout. */
  payoutAccountRef?: string;
  /** Present while `requested` or `processing`. */
  nextAttemptAt?: Date;
  createdAt: Date;
}

export const withdrawalIndexes: IndexDescription[] = [
  { key: { storeId: 1, sequenceNumber: 1 }, unique: true },
  { key: { storeId: 1, createdAt: -1, _id: -1 } },
  { key: { nextAttemptAt: 1 }, sparse: true },
  idempotencyIndex,
];
