import type { RouteName } from '@toile/contract';

/** The routes whose responses change when a review is saved or deleted. */
export const REVIEW_DEPENDENT_ROUTES: RouteName[] = [
  'getOwnReview',
  'listOwnReviews',
  'listStoreReviews',
  'getStore',
  'getProduct',
  'getOrder',
  'getAccountSummary',
];
