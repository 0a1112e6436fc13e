import type { QueryClient } from '@tanstack/react-query';

/** Returns `value` itself unless it contains the post or product `targetId` in the other state. */
function replaceSavedState(value: unknown, targetId: string, isSaved: boolean): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if ('isSaved' in value && 'id' in value && value.id === targetId) {
    return value.isSaved === isSaved ? value : { ...value, isSaved };
  }

  let result = value;
  for (const [key, child] of Object.entries(value)) {
    const updatedChild = replaceSavedState(child, targetId, isSaved);
    if (updatedChild === child) continue;
    result = Object.assign(Array.isArray(result) ? [...result] : { ...result }, {
      [key]: updatedChild,
    });
  }
  return result;
}

function updateQueries(queryClient: QueryClient, targetId: string, isSaved: boolean): void {
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const data = replaceSavedState(state.data, targetId, isSaved);
    if (data !== state.data) {
      queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    }
  }
}

/**
 * Writes a confirmed save to every cached copy of its target. A fetch in flight may have read the
 * earlier state, so the write is repeated once those fetches have settled.
 */
export async function setCachedSavedState(
  queryClient: QueryClient,
  targetId: string,
  isSaved: boolean,
): Promise<void> {
  const fetchingQueries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  updateQueries(queryClient, targetId, isSaved);
  await Promise.allSettled(fetchingQueries.map(({ promise }) => promise));
  updateQueries(queryClient, targetId, isSaved);
}

/** Refetches the queries that would be wrong if the server did apply `isSaved` to `targetId`. */
export function invalidateSavedState(
  queryClient: QueryClient,
  targetId: string,
  isSaved: boolean,
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ state }) => replaceSavedState(state.data, targetId, isSaved) !== state.data,
  });
}
