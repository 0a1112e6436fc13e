import type { Product, ProductDetail } from '@toile/contract';

import { type ProductDocument, VISIBLE_PRODUCT_FILTER } from './product-collection.ts';
import type { Context } from '../../context.ts';
import { calculateStoreRating } from '../reviews/store-rating.ts';
import { findSavedIds } from '../saved-items/saved-item-lookup.ts';
import type { StoreDocument } from '../stores/store-collection.ts';
import type { UserDocument } from '../users/user-collection.ts';

function presentProduct(product: ProductDocument, savedIds: Set<string>): Product {
  return {
    ...product,
    id: product._id,
    isSaved: savedIds.has(product._id),
    createdAt: product.createdAt.toISOString(),
  };
}

export async function presentProducts(
  context: Context,
  viewer: UserDocument,
  products: ProductDocument[],
): Promise<Product[]> {
  const productIds = products.map(({ _id }) => _id);
  const savedIds = await findSavedIds(context, viewer._id, productIds);
  return products.map((product) => presentProduct(product, savedIds));
}

/** Null unless the product is visible. For one product, `$lookup` is cheaper than more queries. */
export async function findProductDetail(
  context: Context,
  viewer: UserDocument,
  productId: string,
): Promise<ProductDetail | null> {
  const wishlistMatch = { $match: { _id: viewer._id, 'items.productId': productId } };
  const [product] = await context.database.products
    .aggregate<ProductDocument & { stores: StoreDocument[]; wishlists: unknown[] }>([
      { $match: { _id: productId, ...VISIBLE_PRODUCT_FILTER } },
      { $lookup: { from: 'stores', localField: 'storeId', foreignField: '_id', as: 'stores' } },
      { $lookup: { from: 'wishlists', pipeline: [wishlistMatch], as: 'wishlists' } },
      { $unset: ['searchTokens', 'wishlists.items'] },
    ])
    .toArray();
  const store = product?.stores[0];
  if (!product || store?.status !== 'open') return null;

  const [rating, savedIds] = await Promise.all([
    calculateStoreRating(context, store._id),
    findSavedIds(context, viewer._id, [productId]),
  ]);
  return {
    ...presentProduct(product, savedIds),
    store: { ...store, ...rating, id: store._id },
    isInWishlist: product.wishlists.length > 0,
  };
}
