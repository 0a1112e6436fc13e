import type { Category, Image, MeasurementKey, Variant } from '@toile/contract';
import type { Filter, IndexDescription } from 'mongodb';

import { type IdempotencyFields, idempotencyIndex } from '../../persistence/idempotency.ts';
import type { UserDocument } from '../users/user-collection.ts';

export interface ProductDocument extends IdempotencyFields {
  _id: string;
  storeId: string;
  /** The store's owner, copied so that lists can exclude blocked users without a join. */
  ownerId: string;
  name: string;
  description: string;
  category: Category;
  priceMinor: number;
  currency: string;
  leadDays: number;
  images: Image[];
  requiredMeasurementKeys: MeasurementKey[];
  variants: Variant[];
  /** False once deleted. */
  active: boolean;
  /** True while the owner's account is suspended. */
  isSuspended: boolean;
  searchTokens: string[];
  createdAt: Date;
}

export const productIndexes: IndexDescription[] = [
  { key: { active: 1, createdAt: -1, _id: -1 } },
  { key: { active: 1, leadDays: 1, _id: 1 } },
  { key: { category: 1, active: 1, createdAt: -1, _id: -1 } },
  { key: { category: 1, active: 1, leadDays: 1, _id: 1 } },
  { key: { storeId: 1, active: 1, createdAt: -1, _id: -1 } },
  { key: { searchTokens: 1 } },
  idempotencyIndex,
];

/** Products that can be opened and ordered. */
export const VISIBLE_PRODUCT_FILTER = { active: true, isSuspended: false };

/** Products that appear in the lists of `viewer`. */
export function createListedProductFilter(viewer: UserDocument): Filter<ProductDocument> {
  return { ...VISIBLE_PRODUCT_FILTER, ownerId: { $nin: viewer.blockedUserIds } };
}
