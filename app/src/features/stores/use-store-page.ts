import type { UseQueryResult } from '@tanstack/react-query';
import type { Post, Product, Review, Store } from '@toile/contract';
import { useState } from 'react';

import { useApiQuery } from '../../api/use-api-query';
import { type PagedQuery, usePagedQuery } from '../../api/use-paged-query';

const LIST_ROUTE_NAMES = {
  products: 'listStoreProducts',
  posts: 'listStorePosts',
  reviews: 'listStoreReviews',
} as const;

export type StoreTab = keyof typeof LIST_ROUTE_NAMES;
export type StoreItem = Product | Post | Review;

export interface StorePage {
  storeQuery: UseQueryResult<Store>;
  /** The items of `tab`. Its `refresh` also refetches the store. */
  listQuery: PagedQuery<StoreItem>;
  tab: StoreTab;
  setTab: (tab: StoreTab) => void;
}

/** Loads a store and the list of its selected tab in parallel. */
export function useStorePage(storeId: string, initialTab: StoreTab = 'products'): StorePage {
  const [tab, setTab] = useState(initialTab);
  const storeQuery = useApiQuery('getStore', { params: { id: storeId } });
  const listQuery = usePagedQuery(LIST_ROUTE_NAMES[tab], { params: { id: storeId }, query: {} });

  function selectTab(newTab: StoreTab): void {
    // The store carries the rating, which must agree with the reviews that are about to load.
    if (newTab === 'reviews') void storeQuery.refetch({ cancelRefetch: false });
    setTab(newTab);
  }

  return {
    storeQuery,
    listQuery: {
      ...listQuery,
      refresh: () => Promise.all([storeQuery.refetch(), listQuery.refresh()]),
    },
    tab,
    setTab: selectTab,
  };
}
