import { type UseQueryResult, keepPreviousData } from '@tanstack/react-query';
import type { SearchResults } from '@toile/contract';

import { useIsOnline } from '../../api/connectivity';
import { useApiQuery } from '../../api/use-api-query';

/** The previous results stay while new ones load, but not offline, where none would follow. */
export function useSearchQuery(query: string): UseQueryResult<SearchResults> {
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;
  // Each typed prefix is a query of its own, so an unused one must leave the cache.
  return useApiQuery('search', { query: { query } }, { gcTime: 0, placeholderData });
}
