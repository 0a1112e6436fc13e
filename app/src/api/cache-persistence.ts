import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../services/device-services';

export function getCacheStorageKey(userId: string): string {
  return `query-cache.${userId}`;
}

/** `isSessionActive` stops a throttled write from restoring the cache that sign-out erased. */
export function createPersistOptions(
  storage: KeyValueStorage,
  userId: string,
  isSessionActive: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      key: getCacheStorageKey(userId),
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        setItem: (key, value) => isSessionActive() && storage.setItem(key, value),
      },
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refresh failed, although it still has data.
      shouldDehydrateQuery: ({ state }) => state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
