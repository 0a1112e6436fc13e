import { createContext, use } from 'react';

import type { ApiClient } from './api-client';

export const ApiContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const apiClient = use(ApiContext);
  if (!apiClient) throw new Error('useApiClient requires an ApiContext ancestor');
  return apiClient;
}
