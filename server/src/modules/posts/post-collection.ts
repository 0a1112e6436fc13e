import type { Category, Image } from '@toile/contract';
import type { Filter, IndexDescription } from 'mongodb';

import { type IdempotencyFields, idempotencyIndex } from '../../persistence/idempotency.ts';
import type { UserDocument } from '../users/user-collection.ts';

export interface PostDocument extends IdempotencyFields {
  _id: string;
  storeId: string;
  /** The store's owner, copied so that lists can exclude blocked users without a join. */
  ownerId: string;
  caption: string;
  category: Category;
  images: Image[];
  productIds: string[];
  /** True while the owner's account is suspended. */
  isSuspended: boolean;
  searchTokens: string[];
  createdAt: Date;
}

export const postIndexes: IndexDescription[] = [
  { key: { createdAt: -1, _id: -1 } },
  { key: { category: 1, createdAt: -1, _id: -1 } },
  { key: { storeId: 1, createdAt: -1, _id: -1 } },
  { key: { productIds: 1, createdAt: -1, _id: -1 } },
  { key: { searchTokens: 1 } },
  idempotencyIndex,
];

/** Posts that anyone can open. */
export const VISIBLE_POST_FILTER = { 'productIds.0': { $exists: true }, isSuspended: false };

/** Posts that appear in the lists of `viewer`. */
export function createListedPostFilter(viewer: UserDocument): Filter<PostDocument> {
  return { ...VISIBLE_POST_FILTER, ownerId: { $nin: viewer.blockedUserIds } };
}
