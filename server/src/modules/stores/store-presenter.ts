import type { Store, StoreSummary } from '@toile/contract';

import type { StoreDocument } from './store-collection.ts';
import type { Context } from '../../context.ts';
import { indexById, removeDuplicates } from '../../persistence/ids.ts';
import { calculateStoreRating } from '../reviews/store-rating.ts';
import type { UserDocument } from '../users/user-collection.ts';

export function presentStoreSummary(store: StoreDocument): StoreSummary {
  return { id: store._id, ownerId: store.ownerId, name: store.name, bannerUrl: store.bannerUrl };
}

export async function presentStore(
  context: Context,
  viewer: UserDocument,
  store: StoreDocument,
): Promise<Store> {
  const isOwner = store.ownerId === viewer._id;
  return {
    ...store,
    ...(await calculateStoreRating(context, store._id)),
    id: store._id,
    isBlocked: viewer.blockedUserIds.includes(store.ownerId),
    payoutAccountLast4: isOwner ? store.payoutAccountLast4 : undefined,
    isCurrencyLocked: isOwner ? store.isCurrencyLocked === true : undefined,
    createdAt: store.createdAt.toISOString(),
  };
}

/** Reads the stores in one query and returns a lookup. Store documents are never deleted. */
export async function loadStoreSummaries(
  context: Context,
  storeIds: string[],
): Promise<(storeId: string) => StoreSummary> {
  const stores = await context.database.stores
    .find(
      { _id: { $in: removeDuplicates(storeIds) } },
      { projection: { ownerId: 1, name: 1, bannerUrl: 1 } },
    )
    .toArray();
  const storesById = indexById(stores);
  return (storeId) => {
    const store = storesById.get(storeId);
    if (!store) throw new Error(`Store ${storeId} is referenced but does not exist`);
    return presentStoreSummary(store);
  };
}
