import { useQueryClient } from '@tanstack/react-query';
import type { User } from '@toile/contract';

import { useSessionStore } from './session-context';
import type { SessionUser } from './session-user';
import { createQueryKey } from '../../api/query-cache';

/** Returns `setCurrentUser`, which puts a saved user in both the session and the query cache. */
export function useSetCurrentUser(): (user: SessionUser) => Promise<void> {
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  return async function setCurrentUser(user) {
    const queryKey = createQueryKey('getCurrentUser', {});
    // A refresh that started before the write would restore the earlier user.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<User>(queryKey, (cached) => cached && { ...cached, ...user });
    sessionStore.updateUser(user);
  };
}
