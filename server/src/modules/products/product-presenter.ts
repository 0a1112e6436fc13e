import type { Product, ProductDetail } from '@toile/contract';

import type { ProductDocument } from './product-collection.ts';
import type { Context } from '../../context.ts';
import { calculateStoreRating } from '../reviews/store-rating.ts';
import { findSavedIds } from '../saved-items/saved-item-lookup.ts';
import { requireOpenStore } from '../stores/store-service.ts';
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

export async function presentProductDetail(
  context: Context,
  viewer: UserDocument,
  product: ProductDocument,
): Promise<ProductDetail> {
  const [store, rating, savedIds, wishlist] = await Promise.all([
    requireOpenStore(context, product.storeId),
    calculateStoreRating(context, product.storeId),
    findSavedIds(context, viewer._id, [product._id]),
    context.database.wishlists.findOne(
      { _id: viewer._id, 'items.productId': product._id },
      { projection: { _id: 1 } },
    ),
  ]);
  return {
    ...presentProduct(product, savedIds),
    store: { ...store, ...rating, id: store._id },
    isInWishlist: wishlist !== null,
  };
}
