import { notifyManager, useMutation, useQueryClient } from '@tanstack/react-query';
import type { SavedItemKind } from '@toile/contract';
import { useCallback, useSyncExternalStore } from 'react';

import { invalidateSavedState, setCachedSavedState } from './saved-state-cache';
import { useApiClient } from '../../api/api-context';
import { invalidateRoutes } from '../../api/query-cache';
import { isOutcomeUnknown } from '../../api/request-error';
import { useWriteGuard } from '../forms/use-write-guard';

/** The state that the latest unfinished mutation for `targetId` requests, from any screen. */
function usePendingSavedState(targetId: string): boolean | undefined {
  const mutationCache = useQueryClient().getMutationCache();
  // Batching orders this notification after those of the queries that the mutation updated.
  const subscribe = useCallback(
    (onChange: () => void) => mutationCache.subscribe(notifyManager.batchCalls(onChange)),
    [mutationCache],
  );
  return useSyncExternalStore(subscribe, () => {
    const mutations = mutationCache.findAll({ mutationKey: ['save', targetId], status: 'pending' });
    return mutations.at(-1)?.state.variables as boolean | undefined;
  });
}

/**
 * The cache holds only confirmed states, and a pending mutation overrides it. A refetch therefore
 * cannot undo a tap, and a failure needs no rollback of the cache.
 */
export function useSavedState(
  kind: SavedItemKind,
  { id: targetId, isSaved: isSavedInCache }: { id: string; isSaved: boolean },
): { isSaved: boolean; toggleSaved: () => void } {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { runIfOnline, showError } = useWriteGuard();
  const isSaved = usePendingSavedState(targetId) ?? isSavedInCache;

  const { mutate } = useMutation({
    mutationKey: ['save', targetId],
    // Mutations of one scope run in series, so the server ends in the state of the last tap.
    scope: { id: targetId },
    mutationFn: (shouldSave: boolean) =>
      apiClient.request(shouldSave ? 'saveItem' : 'unsaveItem', { params: { kind, targetId } }),
    onSuccess: (_response, shouldSave) => setCachedSavedState(queryClient, targetId, shouldSave),
    onError(error, shouldSave) {
      showError(error);
      if (isOutcomeUnknown(error)) void invalidateSavedState(queryClient, targetId, shouldSave);
    },
    onSettled: () => void invalidateRoutes(queryClient, ['listSavedItems', 'getAccountSummary']),
  });

  return { isSaved, toggleSaved: () => runIfOnline(() => mutate(!isSaved)) };
}
