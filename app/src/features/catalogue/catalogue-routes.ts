import type { RouteName } from '@toile/contract';

/** The routes whose responses change when a designer edits a product, a post or the store. */
export const CATALOGUE_ROUTES: readonly RouteName[] = [
  'getDashboard',
  'getPost',
  'getProduct',
  'getStore',
  'listFeed',
  'listOwnPosts',
  'listProducts',
  'listSavedItems',
  'listStorePosts',
  'listStoreProducts',
  'listWishlistItems',
  'search',
];
