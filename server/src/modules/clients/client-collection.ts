import type { IndexDescription } from 'mongodb';

import { type IdempotencyFields, idempotencyIndex } from '../../persistence/idempotency.ts';

export interface ClientDocument extends IdempotencyFields {
  _id: string;
  storeId: string;
  /** Set if `source` is `purchase`. */
  userId?: string;
  name: string;
  notes: string;
  phone: string;
  source: 'added' | 'purchase';
  /** `name` without case or accents. */
  sortName: string;
  searchTokens: string[];
  createdAt: Date;
}

export const clientIndexes: IndexDescription[] = [
  {
    key: { userId: 1, storeId: 1 },
    unique: true,
    partialFilterExpression: { userId: { $exists: true } },
  },
  { key: { storeId: 1, createdAt: -1, _id: -1 } },
  { key: { storeId: 1, sortName: 1, _id: 1 } },
  { key: { storeId: 1, searchTokens: 1 } },
  idempotencyIndex,
];
