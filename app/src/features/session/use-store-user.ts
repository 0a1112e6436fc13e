import { useQueryClient } from '@tanstack/react-query';
import type { User } from '@toile/contract';

import { useSessionStore } from './session-context';
import { createRouteFilter, setCachedResponse } from '../../api/query-cache';

/** Returns `storeUser`, which puts a saved user in both the session and the query cache. */
export function useStoreUser(): (user: User) => Promise<void> {
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  return async function storeUser(user) {
    // A refresh that started before the write would restore the earlier user.
    await queryClient.cancelQueries(createRouteFilter(['getCurrentUser']));
    setCachedResponse(queryClient, 'getCurrentUser', {}, user);
    sessionStore.updateUser(user);
  };
}
