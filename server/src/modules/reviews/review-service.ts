import type { Page, Review, ReviewFields } from '@toile/contract';

import { loadReviewPresenter, presentReview } from './review-presenter.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { createId } from '../../persistence/ids.ts';
import { findPage } from '../../persistence/pagination.ts';
import { requireOpenStore } from '../stores/store-service.ts';

async function listReviews(
  context: Context,
  filter: { storeId: string } | { authorId: string },
  cursor: string | undefined,
): Promise<Page<Review>> {
  const { items, nextCursor } = await findPage(context.database.reviews, filter, { cursor });
  return { items: items.map(await loadReviewPresenter(context, items)), nextCursor };
}

/** Includes the reviews of users whom the caller has blocked, since the rating counts them. */
export async function listStoreReviews(
  context: Context,
  storeId: string,
  cursor: string | undefined,
): Promise<Page<Review>> {
  const [page] = await Promise.all([
    listReviews(context, { storeId }, cursor),
    requireOpenStore(context, storeId),
  ]);
  return page;
}

export function listOwnReviews(
  context: Context,
  authorId: string,
  cursor: string | undefined,
): Promise<Page<Review>> {
  return listReviews(context, { authorId }, cursor);
}

async function hasCompletedOrder(
  context: Context,
  customerId: string,
  storeId: string,
): Promise<boolean> {
  const filter = { storeId, customerId, status: 'completed' } as const;
  return (await context.database.orders.findOne(filter, { projection: { _id: 1 } })) !== null;
}

export async function getOwnReview(
  context: Context,
  authorId: string,
  storeId: string,
): Promise<{ review: Review | null; canReview: boolean }> {
  const [review, canReview] = await Promise.all([
    context.database.reviews.findOne({ storeId, authorId }),
    hasCompletedOrder(context, authorId, storeId),
    requireOpenStore(context, storeId),
  ]);
  return { review: review && (await presentReview(context, review)), canReview };
}

export async function saveReview(
  context: Context,
  authorId: string,
  storeId: string,
  fields: ReviewFields,
): Promise<Review> {
  const store = await requireOpenStore(context, storeId);
  if (store.ownerId === authorId) {
    throw new ApiError('own_store_forbidden', `User ${authorId} owns store ${storeId}`);
  }
  if (!(await hasCompletedOrder(context, authorId, storeId))) {
    const message = `User ${authorId} has no completed order from store ${storeId}`;
    throw new ApiError('completed_order_required', message);
  }

  const now = context.clock.getTime();
  const review = await context.database.reviews.findOneAndUpdate(
    { storeId, authorId },
    { $set: { ...fields, updatedAt: now }, $setOnInsert: { _id: createId(), createdAt: now } },
    { upsert: true, returnDocument: 'after' },
  );
  if (!review) throw new Error('findOneAndUpdate with upsert returned no review');
  return presentReview(context, review);
}

/** Safe to repeat, and allowed after the store has closed. */
export async function deleteReview(
  context: Context,
  authorId: string,
  storeId: string,
): Promise<void> {
  await context.database.reviews.deleteOne({ storeId, authorId });
}
