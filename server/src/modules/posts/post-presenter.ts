import type { Post, ProductSummary } from '@toile/contract';

import type { PostDocument } from './post-collection.ts';
import type { Context } from '../../context.ts';
import { indexById, removeDuplicates } from '../../persistence/ids.ts';
import { findSavedIds } from '../saved-items/saved-item-lookup.ts';
import { loadStoreSummaries } from '../stores/store-presenter.ts';
import type { UserDocument } from '../users/user-collection.ts';

const PRODUCT_SUMMARY_PROJECTION = {
  storeId: 1,
  name: 1,
  category: 1,
  priceMinor: 1,
  currency: 1,
  leadDays: 1,
  images: { $slice: 1 },
};

/** Joins stores, products and saves in three parallel queries, whatever the number of posts. */
export async function presentPosts(
  context: Context,
  viewer: UserDocument,
  posts: PostDocument[],
): Promise<Post[]> {
  const productIds = removeDuplicates(posts.flatMap((post) => post.productIds));
  const [getStoreSummary, products, savedIds] = await Promise.all([
    loadStoreSummaries(
      context,
      posts.map((post) => post.storeId),
    ),
    context.database.products
      .find({ _id: { $in: productIds }, active: true }, { projection: PRODUCT_SUMMARY_PROJECTION })
      .toArray(),
    findSavedIds(context, viewer._id, [...posts.map((post) => post._id), ...productIds]),
  ]);
  const productsById = indexById(products);

  return posts.map((post) => {
    // A post written while one of its products was being deleted can still hold that id.
    const postProducts = post.productIds.flatMap((id): ProductSummary[] => {
      const product = productsById.get(id);
      return product ? [{ ...product, id, isSaved: savedIds.has(id) }] : [];
    });
    return {
      ...post,
      id: post._id,
      store: getStoreSummary(post.storeId),
      productIds: postProducts.map(({ id }) => id),
      products: postProducts,
      isSaved: savedIds.has(post._id),
      createdAt: post.createdAt.toISOString(),
    };
  });
}

/** Like `presentPosts`, without the posts that have no product left. */
export async function presentVisiblePosts(
  context: Context,
  viewer: UserDocument,
  posts: PostDocument[],
): Promise<Post[]> {
  const presentedPosts = await presentPosts(context, viewer, posts);
  return presentedPosts.filter((post) => post.products.length > 0);
}
