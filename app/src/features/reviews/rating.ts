import type { Store } from '@toile/contract';

export type Rating = Pick<Store, 'ratingSum' | 'ratingCount'>;

/** To one decimal, rounded half up: `toFixed` alone gives 4.3 for 87 / 20. */
export function formatAverageRating({ ratingSum, ratingCount }: Rating): string {
  return (Math.round((ratingSum * 10) / ratingCount) / 10).toFixed(1);
}
