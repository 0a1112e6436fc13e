import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/** The query cache stores them because it is persisted for each account and erased at sign-out. */
const QUERY_KEY = ['recentSearches'];
const MAX_RECENT_SEARCH_COUNT = 8;

interface RecentSearchList {
  /** Newest first. */
  recentSearches: string[];
  addRecentSearch(query: string): void;
  removeRecentSearch(query: string): void;
  clearRecentSearches(): void;
}

export function useRecentSearches(): RecentSearchList {
  const queryClient = useQueryClient();
  const { data: recentSearches = [] } = useQuery<string[]>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
  });

  function storeSearches(searches: string[]): void {
    queryClient.setQueryData(QUERY_KEY, searches.slice(0, MAX_RECENT_SEARCH_COUNT));
  }

  function listOtherSearches(query: string): string[] {
    return recentSearches.filter((search) => search.toLowerCase() !== query.toLowerCase());
  }

  return {
    recentSearches,
    addRecentSearch(query) {
      if (query !== '') storeSearches([query, ...listOtherSearches(query)]);
    },
    removeRecentSearch: (query) => storeSearches(listOtherSearches(query)),
    clearRecentSearches: () => storeSearches([]),
  };
}
