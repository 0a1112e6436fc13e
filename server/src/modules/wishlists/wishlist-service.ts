import { LIMITS, type Page, type Product } from '@toile/contract';

import type { WishlistDocument } from './wishlist-collection.ts';
import { ApiError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { indexById } from '../../persistence/ids.ts';
import { decodeCursor, encodeCursor } from '../../persistence/pagination.ts';
import { createListedProductFilter } from '../products/product-collection.ts';
import { presentProducts } from '../products/product-presenter.ts';
import { requireVisibleProduct } from '../products/product-service.ts';
import type { UserDocument } from '../users/user-collection.ts';

type WishlistItem = WishlistDocument['items'][number];

function compareNewestFirst(left: WishlistItem, right: WishlistItem): number {
  const timeDifferenceMs = right.addedAt.getTime() - left.addedAt.getTime();
  return timeDifferenceMs || right.productId.localeCompare(left.productId);
}

function selectItemsAfterCursor(items: WishlistItem[], cursor: string | undefined): WishlistItem[] {
  const sortedItems = items.toSorted(compareNewestFirst);
  if (!cursor) return sortedItems;
  const { value, id } = decodeCursor(cursor);
  const cursorItem = { addedAt: new Date(value), productId: id };
  return sortedItems.filter((item) => compareNewestFirst(cursorItem, item) < 0);
}

export async function listWishlistItems(
  context: Context,
  viewer: UserDocument,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<Product>> {
  const { products, wishlists } = context.database;
  const wishlist = await wishlists.findOne({ _id: ownerId });
  if (ownerId !== viewer._id && !wishlist?.isPublic) throw createNotFoundError('Wishlist', ownerId);

  // LIMITS.wishlistItemCount bounds this query and the sort.
  const items = selectItemsAfterCursor(wishlist?.items ?? [], cursor);
  const listedProducts = await products
    .find(
      { ...createListedProductFilter(viewer), _id: { $in: items.map((item) => item.productId) } },
      { projection: { searchTokens: 0 }, hint: '_id_', batchSize: LIMITS.wishlistItemCount },
    )
    .toArray();
  const productsById = indexById(listedProducts);

  const pageItems = items
    .filter(({ productId }) => productsById.has(productId))
    .slice(0, LIMITS.pageSize);
  const pageProducts = pageItems.flatMap(({ productId }) => productsById.get(productId) ?? []);
  const lastItem = pageItems.at(-1);
  return {
    items: await presentProducts(context, viewer, pageProducts),
    nextCursor:
      lastItem && listedProducts.length > LIMITS.pageSize
        ? encodeCursor({ value: lastItem.addedAt, id: lastItem.productId })
        : null,
  };
}

export function listWishlistProductIds(context: Context, userId: string): Promise<string[]> {
  return context.database.wishlists.distinct('items.productId', { _id: userId });
}

export async function isWishlistPublic(context: Context, userId: string): Promise<boolean> {
  const { wishlists } = context.database;
  const wishlist = await wishlists.findOne({ _id: userId }, { projection: { isPublic: 1 } });
  return wishlist?.isPublic ?? false;
}

export async function setWishlistVisibility(
  context: Context,
  userId: string,
  isPublic: boolean,
): Promise<void> {
  await context.database.wishlists.updateOne(
    { _id: userId },
    { $set: { isPublic }, $setOnInsert: { items: [] } },
    { upsert: true },
  );
}

/** Resolves to false if the wishlist is full. A product that is already present keeps its position. */
async function insertItem(context: Context, userId: string, productId: string): Promise<boolean> {
  const item = { productId, addedAt: context.clock.getTime() };
  const isPresent = { $in: [productId, '$items.productId'] };
  const hasCapacity = { $lt: [{ $size: '$items' }, LIMITS.wishlistItemCount] };
  const { matchedCount } = await context.database.wishlists.updateOne(
    { _id: userId, $expr: { $or: [isPresent, hasCapacity] } },
    [{ $set: { items: { $cond: [isPresent, '$items', { $concatArrays: ['$items', [item]] }] } } }],
  );
  return matchedCount > 0;
}

/** The owner cannot see a deleted product to remove it, so it must not count toward the limit. */
async function removeDeletedProducts(context: Context, userId: string): Promise<void> {
  const { products, wishlists } = context.database;
  const productIds = await listWishlistProductIds(context, userId);
  const deletedIds = await products.distinct('_id', { _id: { $in: productIds }, active: false });
  await wishlists.updateOne(
    { _id: userId },
    { $pull: { items: { productId: { $in: deletedIds } } } },
  );
}

export async function addWishlistItem(
  context: Context,
  userId: string,
  productId: string,
): Promise<void> {
  await requireVisibleProduct(context, productId);
  await context.database.wishlists.updateOne(
    { _id: userId },
    { $setOnInsert: { isPublic: false, items: [] } },
    { upsert: true },
  );
  if (await insertItem(context, userId, productId)) return;

  await removeDeletedProducts(context, userId);
  if (await insertItem(context, userId, productId)) return;
  throw new ApiError('limit_exceeded', `A wishlist holds ${LIMITS.wishlistItemCount} products`);
}

export async function removeWishlistItem(
  context: Context,
  userId: string,
  productId: string,
): Promise<void> {
  await context.database.wishlists.updateOne({ _id: userId }, { $pull: { items: { productId } } });
}
