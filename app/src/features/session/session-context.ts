import { createContext, use } from 'react';

import type { Session, SessionStore } from './session-store';
import type { SessionUser } from './session-user';

export const SessionStoreContext = createContext<SessionStore | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionStore(): SessionStore {
  const sessionStore = use(SessionStoreContext);
  if (!sessionStore) throw new Error('useSessionStore requires a SessionStoreContext ancestor');
  return sessionStore;
}

/** For signed-in screens only. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in session');
  return session;
}

export function useCurrentUser(): SessionUser {
  return useSession().user;
}

/** For designer screens only. */
export function useOwnStoreId(): string {
  const { id, storeId } = useCurrentUser();
  if (storeId === null) throw new Error(`User ${id} has no store`);
  return storeId;
}
