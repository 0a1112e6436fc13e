import type { InfiniteData, QueryCache, QueryKey, QueryState } from '@tanstack/react-query';
import { LIMITS, type RouteName } from '@toile/contract';

const MAX_INACTIVE_QUERY_COUNT = 300;
const MAX_PAGE_COUNT = 5;
/** A cold start refetches each cached page of the feed in turn. */
const MAX_FEED_PAGE_COUNT = 2;

/** What must be available offline. However much else is browsed, these are evicted last. */
const OFFLINE_ROUTES: readonly unknown[] = [
  'listFeed',
  'listOrders',
  'listCheckouts',
  'listSavedItems',
  'listMeasurementSets',
  'listClients',
  'listChannels',
  'getDashboard',
  'getAccountSummary',
  'getBadges',
] satisfies RouteName[];

/** Data that exists only on the phone, and so cannot be fetched again. */
const LOCAL_QUERY_NAMES: readonly unknown[] = ['recentSearches'];

interface CachedQuery {
  queryKey: QueryKey;
  state: QueryState;
}

/** Whether the input holds text that the user typed; each keystroke can add such a query. */
export function isSearchQuery([, input]: QueryKey): boolean {
  return Boolean((input as { query?: { query?: string } } | undefined)?.query?.query);
}

export function isLocalQuery([name]: QueryKey): boolean {
  return LOCAL_QUERY_NAMES.includes(name);
}

export function isOfflineQuery({ queryKey }: CachedQuery): boolean {
  if (isLocalQuery(queryKey)) return true;
  return OFFLINE_ROUTES.includes(queryKey[0]) && !isSearchQuery(queryKey);
}

/** The queries most worth keeping come first. */
export function sortByPriority<Query extends CachedQuery>(queries: Query[]): Query[] {
  return [...queries].sort(
    (first, second) =>
      Number(isOfflineQuery(second)) - Number(isOfflineQuery(first)) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
}

/** Opening a thread refetches only its last page, so an older message could outlive its erasure. */
function truncateMessages(messages: unknown[] | undefined): unknown {
  return messages && messages.length > LIMITS.pageSize
    ? messages.slice(-LIMITS.pageSize)
    : messages;
}

/** Returns the query's data, without the later pages of a long list. */
export function truncatePages({ queryKey, state }: CachedQuery): unknown {
  if (queryKey[0] === 'listMessages') return truncateMessages(state.data as unknown[] | undefined);
  const maxPageCount = queryKey[0] === 'listFeed' ? MAX_FEED_PAGE_COUNT : MAX_PAGE_COUNT;
  const { pages = [], pageParams = [] } = (state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (pages.length <= maxPageCount) return state.data;
  return { pages: pages.slice(0, maxPageCount), pageParams: pageParams.slice(0, maxPageCount) };
}

/** Bounds the number and the length of the queries that no screen displays. */
export function enforceMemoryLimits(queryCache: QueryCache): void {
  queryCache.subscribe((event) => {
    if (event.type === 'observerRemoved' && event.query.getObserversCount() === 0) {
      const data = truncatePages(event.query);
      if (data !== event.query.state.data) event.query.setState({ data });
    }
    if (event.type === 'updated' && event.action.type === 'success') {
      const inactiveQueries = queryCache.findAll({
        fetchStatus: 'idle',
        predicate: (query) => query.getObserversCount() === 0,
      });
      const evictedQueries = sortByPriority(inactiveQueries).slice(MAX_INACTIVE_QUERY_COUNT);
      for (const query of evictedQueries) queryCache.remove(query);
    }
  });
}
