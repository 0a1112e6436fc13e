import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type QueryClient, focusManager } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { deserializeCache, serializeCache, shouldPersistQuery } from './cache-serialization';
import type { KeyValueStorage } from '../services/device-services';

const WRITE_INTERVAL_MS = 1000;

export function getCacheStorageKey(userId: string): string {
  return `query-cache.${userId}`;
}

function createPersistOptions(
  storage: KeyValueStorage,
  key: string,
  throttleTime: number,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key,
      throttleTime,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

interface PersistedCacheProviderProps {
  queryClient: QueryClient;
  storage: KeyValueStorage;
  storageKey: string;
  children: ReactNode;
}

/** Restores the cache and keeps it saved. `storage` and `storageKey` are read once, on mount. */
export function PersistedCacheProvider({
  queryClient,
  storage,
  storageKey,
  children,
}: PersistedCacheProviderProps): ReactElement {
  const [options] = useState(() => ({
    throttled: createPersistOptions(storage, storageKey, WRITE_INTERVAL_MS),
    immediate: createPersistOptions(storage, storageKey, 0),
  }));
  const [isRestored, setIsRestored] = useState(false);

  // The system can end a background app before a throttled write runs.
  useEffect(() => {
    if (!isRestored) return;
    const saveCache = (): void =>
      void persistQueryClientSave({ queryClient, ...options.immediate });
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (!isFocused) saveCache();
    });
    return () => {
      unsubscribe();
      saveCache();
    };
  }, [isRestored, queryClient, options]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={options.throttled}
      onSuccess={() => setIsRestored(true)}
      onError={() => setIsRestored(true)}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
