import {
  type UseMutationOptions,
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { type RouteName, routes } from '@toile/contract';
import { useRef } from 'react';

import type { ApiInput, ApiResponse } from './api-client';
import { useApiClient } from './api-context';
import { invalidateRoutes } from './query-cache';
import { isOutcomeUnknown } from './request-error';
import { useDeviceServices } from '../services/device-services';

export type ApiMutation<Name extends RouteName> = UseMutationResult<
  ApiResponse<Name>,
  Error,
  ApiInput<Name>
>;

interface ApiMutationOptions<Name extends RouteName> extends Omit<
  UseMutationOptions<ApiResponse<Name>, Error, ApiInput<Name>>,
  'mutationFn' | 'onSettled'
> {
  /** Refetched after success and after failure, since a failed write may still have applied. */
  invalidatedRoutes?: readonly RouteName[];
}

/** Sends a write. A retry after a lost response repeats the `Idempotency-Key` of the first attempt. */
export function useApiMutation<Name extends RouteName>(
  routeName: Name,
  { invalidatedRoutes = [], ...options }: ApiMutationOptions<Name> = {},
): ApiMutation<Name> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { createUuid } = useDeviceServices();
  const idempotencyKeyRef = useRef<string | undefined>(undefined);

  return useMutation({
    ...options,
    mutationFn(input) {
      if ('idempotencyKey' in routes[routeName]) idempotencyKeyRef.current ??= createUuid();
      return apiClient.request(routeName, input, idempotencyKeyRef.current);
    },
    onSettled(_response, error) {
      if (!isOutcomeUnknown(error)) idempotencyKeyRef.current = undefined;
      void invalidateRoutes(queryClient, invalidatedRoutes);
    },
  });
}
