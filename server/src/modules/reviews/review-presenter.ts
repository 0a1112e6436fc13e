import type { Review } from '@toile/contract';

import type { ReviewDocument } from './review-collection.ts';
import type { Context } from '../../context.ts';
import { loadStoreSummaries } from '../stores/store-presenter.ts';
import { loadUserSummaries } from '../users/user-presenter.ts';

/** Reads the authors and stores of `reviews` in two parallel queries and returns their presenter. */
export async function loadReviewPresenter(
  context: Context,
  reviews: ReviewDocument[],
): Promise<(review: ReviewDocument) => Review> {
  const authorIds = reviews.map(({ authorId }) => authorId);
  const storeIds = reviews.map(({ storeId }) => storeId);
  const [getUserSummary, getStoreSummary] = await Promise.all([
    loadUserSummaries(context, authorIds),
    loadStoreSummaries(context, storeIds),
  ]);
  return (review) => ({
    ...review,
    id: review._id,
    author: getUserSummary(review.authorId),
    store: getStoreSummary(review.storeId),
    createdAt: review.createdAt.toISOString(),
    updatedAt: review.updatedAt.toISOString(),
  });
}

export async function presentReview(context: Context, review: ReviewDocument): Promise<Review> {
  const presentLoadedReview = await loadReviewPresenter(context, [review]);
  return presentLoadedReview(review);
}
