import { MAX_RATING, type Store } from '@toile/contract';

import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';

export type StoreRating = Pick<Store, 'ratingSum' | 'ratingCount' | 'ratingDistribution'>;

/** Computed from the reviews on each read, so it cannot drift from them. */
export async function calculateStoreRating(
  context: Context,
  storeId: string,
): Promise<StoreRating> {
  const groups = await context.database.reviews
    .aggregate<{ _id: number; count: number }>(
      [{ $match: { storeId } }, { $group: { _id: '$rating', count: { $sum: 1 } } }],
      GROUP_OPTIONS,
    )
    .toArray();

  const rating = { ratingSum: 0, ratingCount: 0, ratingDistribution: Array(MAX_RATING).fill(0) };
  for (const { _id: starCount, count } of groups) {
    rating.ratingSum += starCount * count;
    rating.ratingCount += count;
    rating.ratingDistribution[starCount - 1] = count;
  }
  return rating;
}
