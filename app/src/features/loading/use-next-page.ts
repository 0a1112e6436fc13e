import { useEffect, useState } from 'react';

import type { PagedQuery } from '../../api/use-paged-query';

/**
 * Returns a list's `onEndReached`, which fetches the next page once the query is idle. FlashList
 * reports the end once for each `data`, so a request that is dropped during a refetch is not repeated.
 */
export function useNextPage(query: PagedQuery<unknown>): () => void {
  const { data, fetchStatus, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const [itemsAtEnd, setItemsAtEnd] = useState<unknown[]>();
  const needsNextPage = itemsAtEnd === data && hasNextPage && !isFetchNextPageError;

  useEffect(() => {
    if (needsNextPage && fetchStatus === 'idle') void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchStatus, fetchNextPage]);
  return () => setItemsAtEnd(data);
}
