import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { deleteUserSessions } from '../auth/auth-erasure.ts';
import { deleteUploads } from '../media/upload-erasure.ts';
import { deletePost } from '../posts/post-service.ts';
import { setPostSuspension } from '../posts/post-suspension.ts';
import { deactivateProduct } from '../products/product-service.ts';
import { setProductSuspension } from '../products/product-suspension.ts';
import { deleteReview } from '../reviews/review-service.ts';
import { setStoreSuspension } from '../stores/store-suspension.ts';
import { setUserSuspension } from '../users/user-suspension.ts';

export async function removePost(context: Context, postId: string): Promise<void> {
  const post = await context.database.posts.findOne({ _id: postId });
  if (!post) throw createNotFoundError('Post', postId);
  await deletePost(context, post.ownerId, postId);
}

export async function removeProduct(context: Context, productId: string): Promise<void> {
  const product = await context.database.products.findOne({ _id: productId });
  if (!product) throw createNotFoundError('Product', productId);
  await deactivateProduct(context, productId);
}

export async function removeReview(context: Context, reviewId: string): Promise<void> {
  const review = await context.database.reviews.findOne({ _id: reviewId });
  if (!review) throw createNotFoundError('Review', reviewId);
  await deleteReview(context, review.authorId, review.storeId);
}

export async function removeImage(context: Context, url: string): Promise<void> {
  const upload = await context.database.uploads.findOne({ _id: url });
  if (!upload) throw createNotFoundError('Image', url);
  await deleteUploads(context, [url]);
}

async function setContentSuspension(
  context: Context,
  ownerId: string,
  isSuspended: boolean,
): Promise<void> {
  const store = await context.database.stores.findOne({ ownerId });
  if (!store) return;
  await Promise.all([
    setStoreSuspension(context, store._id, isSuspended),
    setProductSuspension(context, store._id, isSuspended),
    setPostSuspension(context, store._id, isSuspended),
  ]);
}

/** Safe to repeat. The user comes first, so that no new content escapes the suspension. */
export async function suspendAccount(context: Context, userId: string): Promise<void> {
  await setUserSuspension(context, userId, true);
  await deleteUserSessions(context, userId);
  await setContentSuspension(context, userId, true);
}

/** Safe to repeat. */
export async function liftSuspension(context: Context, userId: string): Promise<void> {
  await setUserSuspension(context, userId, false);
  await setContentSuspension(context, userId, false);
}
