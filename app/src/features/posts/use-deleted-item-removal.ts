import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { Page, Post, Product, RouteName } from '@toile/contract';
import { useEffect } from 'react';

import { createRouteFilter, invalidateRoutes } from '../../api/query-cache';

const LIST_ROUTES: readonly RouteName[] = [
  'listFeed',
  'listProducts',
  'listSavedItems',
  'listStorePosts',
  'listStoreProducts',
  'listWishlistItems',
];

/** As on the server, a deleted product leaves its posts, and a post without products is hidden. */
function omitDeletedItem(items: (Post | Product)[], deletedId: string): (Post | Product)[] {
  return items
    .filter(({ id }) => id !== deletedId)
    .map((item) =>
      'products' in item
        ? { ...item, products: item.products.filter(({ id }) => id !== deletedId) }
        : item,
    )
    .filter((item) => !('products' in item) || item.products.length > 0);
}

function removeFromCachedLists(queryClient: QueryClient, deletedId: string): void {
  const queries = queryClient.getQueryCache().findAll(createRouteFilter(LIST_ROUTES));
  for (const { queryKey, state } of queries) {
    queryClient.setQueryData<InfiniteData<Page<Post | Product>>>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: omitDeletedItem(page.items, deletedId),
          })),
        },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

/** Removes the post or product `itemId` from the lists under its screen once `isDeleted` is true. */
export function useDeletedItemRemoval(itemId: string, isDeleted: boolean): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isDeleted) return;
    removeFromCachedLists(queryClient, itemId);
    void invalidateRoutes(queryClient, ['search', 'getAccountSummary']);
  }, [queryClient, itemId, isDeleted]);
}
