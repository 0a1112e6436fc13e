import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { SessionContext, useSessionStore } from './session-context';
import type { Session } from './session-store';
import { ApiClient } from '../../api/api-client';
import { ApiContext } from '../../api/api-context';
import { PersistedCacheProvider, getCacheStorageKey } from '../../api/cache-persistence';
import { createQueryClient } from '../../api/query-client';
import { useDeviceServices } from '../../services/device-services';

interface SessionProviderProps {
  session: Session | null;
  children: ReactNode;
}

/**
 * Provides one API client and one query cache for one session. Key it by the token: a response that
 * arrives after sign-out then lands in a discarded cache instead of the next account's.
 */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  const services = useDeviceServices();
  const sessionStore = useSessionStore();
  const token = session?.token ?? null;

  const [queryClient] = useState(createQueryClient);
  const [apiClient] = useState(
    () => new ApiClient(services, token, () => token && void sessionStore.expireSession(token)),
  );
  useEffect(() => () => void queryClient.cancelQueries(), [queryClient]);

  return (
    <SessionContext value={session}>
      <ApiContext value={apiClient}>
        {session ? (
          <PersistedCacheProvider
            queryClient={queryClient}
            storage={sessionStore.createSessionStorage(session.token)}
            storageKey={getCacheStorageKey(session.user.id)}
          >
            {children}
          </PersistedCacheProvider>
        ) : (
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        )}
      </ApiContext>
    </SessionContext>
  );
}
