import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { type WishlistChange, storeWishlistChange } from './wishlist-cache';
import { useApiClient } from '../../api/api-context';
import { invalidateRoutes } from '../../api/query-cache';
import { playSelectionHaptic } from '../../ui';
import { useWriteGuard } from '../forms/use-write-guard';
import { useCurrentUser } from '../session/session-context';

const MUTATION_KEY = ['wishlist'];

/**
 * The unconfirmed changes from every screen, oldest first. They override the cache, which holds
 * only confirmed states, so a failed change reverts without a rollback of the cache.
 */
export function usePendingWishlistChanges(): WishlistChange[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as WishlistChange,
  });
}

/** Returns `changeWishlist`. Its `onSend` runs as the request starts, so never while offline. */
export function useChangeWishlist(): (change: WishlistChange, onSend?: () => void) => void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const { runIfOnline, showError } = useWriteGuard();

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run in series, so an undo cannot overtake its removal.
    scope: { id: 'wishlist' },
    mutationFn: ({ product, isInWishlist }: WishlistChange) =>
      apiClient.request(isInWishlist ? 'addWishlistItem' : 'removeWishlistItem', {
        params: { productId: product.id },
      }),
    onSuccess: (_response, change) => storeWishlistChange(queryClient, userId, change),
    onError: showError,
    onSettled: () =>
      void invalidateRoutes(queryClient, [
        'listWishlistItems',
        'listWishlistProductIds',
        'getProduct',
      ]),
  });

  return (change, onSend) =>
    runIfOnline(() => {
      playSelectionHaptic();
      mutate(change);
      onSend?.();
    });
}
