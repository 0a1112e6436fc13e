import { QueryClient } from '@tanstack/react-query';

import { enforceMemoryLimits } from './cache-limits';
import { hasErrorCode } from './request-error';

const RETRY_DELAY_MS = 300;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // An evicted query also leaves the persisted cache, so eviction is by count, not by age.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'network_error'),
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: {
        // Fail instead of pausing while offline: no write is ever queued.
        networkMode: 'always',
        // The variables of a finished mutation can hold card data.
        gcTime: 0,
      },
    },
  });
  enforceMemoryLimits(queryClient.getQueryCache());
  return queryClient;
}
