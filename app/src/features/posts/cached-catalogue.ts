import type { QueryClient } from '@tanstack/react-query';
import type { Post, Product, RouteName, SearchResults } from '@toile/contract';

import { createRouteFilter, listCachedItems } from '../../api/query-cache';

function listCachedResponses<Data>(queryClient: QueryClient, routeName: RouteName): Data[] {
  return queryClient
    .getQueriesData<Data>(createRouteFilter([routeName]))
    .flatMap(([, data]) => data ?? []);
}

/** Every post and product that a list, a search or a post's screen has loaded. */
export function listCachedCatalogue(queryClient: QueryClient): {
  posts: Post[];
  products: Product[];
} {
  const items = [
    ...listCachedItems(queryClient, [
      'listFeed',
      'listStorePosts',
      'listOwnPosts',
      'listProducts',
      'listStoreProducts',
      'listSavedItems',
      'listWishlistItems',
    ]),
    ...listCachedResponses<SearchResults>(queryClient, 'search').flatMap(({ posts, products }) => [
      ...posts,
      ...products,
    ]),
    ...listCachedResponses<Post>(queryClient, 'getPost'),
  ];
  return {
    posts: items.filter((item) => 'caption' in item),
    products: items.filter((item) => 'variants' in item),
  };
}
