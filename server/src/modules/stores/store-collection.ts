import type { Category } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

import { type IdempotencyFields, idempotencyIndex } from '../../persistence/idempotency.ts';

export interface StoreDocument extends IdempotencyFields {
  _id: string;
  ownerId: string;
  name: string;
  bio: string;
  categories: Category[];
  currency: string;
  /** Set before the store's first product is inserted. */
  isCurrencyLocked?: true;
  bannerUrl: string | null;
  bannerThumbhash: string | null;
  deliveryArea: string;
  payoutAccountRef: string | null;
  payoutAccountLast4: string | null;
  /** `closed` after its owner deletes the account, which frees the name. */
  status: 'open' | 'suspended' | 'closed';
  searchTokens: string[];
  createdAt: Date;
}

export const storeIndexes: IndexDescription[] = [
  { key: { ownerId: 1 }, unique: true },
  {
    key: { name: 1 },
    unique: true,
    // Ignores case, accents, spaces and punctuation.
    collation: { locale: 'en', strength: 1, alternate: 'shifted' },
    partialFilterExpression: { status: { $in: ['open', 'suspended'] } },
  },
  { key: { searchTokens: 1 } },
  idempotencyIndex,
];
