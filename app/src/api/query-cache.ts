import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query';
import type { Page, RouteName } from '@toile/contract';

import type { ApiInput, ApiResponse } from './api-client';

export type PagedRouteName = {
  [Name in RouteName]: ApiResponse<Name> extends Page<unknown> ? Name : never;
}[RouteName];

export type PageItem<Name extends PagedRouteName> = ApiResponse<Name>['items'][number];

/** Every query is keyed by its route's name and input. */
export function createQueryKey<Name extends RouteName>(
  routeName: Name,
  input: ApiInput<Name>,
): [Name, ApiInput<Name>] {
  return [routeName, input];
}

export function createRouteFilter(routeNames: readonly RouteName[]): QueryFilters {
  return { predicate: ({ queryKey }) => routeNames.includes(queryKey[0] as RouteName) };
}

/** Refetches the displayed queries of these routes, and marks the others stale. */
export function invalidateRoutes(
  queryClient: QueryClient,
  routeNames: readonly RouteName[],
): Promise<void> {
  return queryClient.invalidateQueries(createRouteFilter(routeNames));
}

export function setCachedResponse<Name extends RouteName>(
  queryClient: QueryClient,
  routeName: Name,
  input: ApiInput<Name>,
  response: ApiResponse<Name>,
): void {
  queryClient.setQueryData<unknown>(createQueryKey(routeName, input), response);
}

/** The items of every cached page of these routes, so that a detail screen can open with one. */
export function listCachedItems<Name extends PagedRouteName>(
  queryClient: QueryClient,
  routeNames: readonly Name[],
): PageItem<Name>[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<PageItem<Name>>>>(createRouteFilter(routeNames))
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
}
