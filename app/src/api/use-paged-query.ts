import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Page } from '@toile/contract';

import type { ApiInput } from './api-client';
import { useApiClient } from './api-context';
import { type PageItem, type PagedRouteName, createQueryKey } from './query-cache';

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  /** Drops the later pages and refetches the first. */
  refresh: () => Promise<unknown>;
};

interface PagedQueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  refetchOnWindowFocus?: boolean;
  refetchOnReconnect?: boolean;
  /** Keeps showing the last input's items while a new input loads, as in a search. */
  keepsPreviousItems?: boolean;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<Name extends PagedRouteName>(
  routeName: Name,
  input: ApiInput<Name>,
  { keepsPreviousItems, ...options }: PagedQueryOptions = {},
): PagedQuery<PageItem<Name>> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = createQueryKey(routeName, input);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => {
      const query = { ...(input as { query: object }).query, cursor: pageParam ?? undefined };
      return apiClient.request(routeName, { ...input, query }) as Promise<Page<PageItem<Name>>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    ...options,
  });

  function refetchFirstPage(): Promise<unknown> {
    queryClient.setQueryData<InfiniteData<unknown>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    return query.refetch();
  }
  return { ...query, refresh: refetchFirstPage };
}
