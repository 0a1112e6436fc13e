import { useEffect } from 'react';

import { useSessionStore } from './session-context';
import { useApiQuery } from '../../api/use-api-query';

/** Keeps the session's user equal to the server's, which another phone may have changed. */
export function useUserRefresh(): void {
  const sessionStore = useSessionStore();
  const { data: user } = useApiQuery('getCurrentUser', {});
  useEffect(() => {
    if (user) sessionStore.updateUser(user);
  }, [sessionStore, user]);
}
