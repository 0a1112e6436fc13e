import { MAX_RATING, type Store } from '@toile/contract';

import { formatCount } from '../formatting/numbers';

export type Rating = Pick<Store, 'ratingSum' | 'ratingCount'>;

/** To one decimal, rounded half up: `toFixed` alone gives 4.3 for 87 / 20. */
export function formatAverageRating({ ratingSum, ratingCount }: Rating): string {
  return (Math.round((ratingSum * 10) / ratingCount) / 10).toFixed(1);
}

export function describeRating(rating: Rating): string {
  if (rating.ratingCount === 0) return 'No reviews yet';
  const reviewCount = formatCount(rating.ratingCount, 'review');
  return `Rated ${formatAverageRating(rating)} of ${MAX_RATING}, ${reviewCount}`;
}
