import { type UseQueryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import type { RouteName } from '@toile/contract';

import type { ApiInput, ApiResponse } from './api-client';
import { useApiClient } from './api-context';
import { type PagedRouteName, createQueryKey } from './query-cache';

/** Reads one resource. A list uses `usePagedQuery`. */
export function useApiQuery<Name extends Exclude<RouteName, PagedRouteName>>(
  routeName: Name,
  input: ApiInput<Name>,
  options?: Omit<UseQueryOptions<ApiResponse<Name>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<ApiResponse<Name>> {
  const apiClient = useApiClient();
  return useQuery<ApiResponse<Name>>({
    queryKey: createQueryKey(routeName, input),
    queryFn: () => apiClient.request(routeName, input),
    ...options,
  });
}
