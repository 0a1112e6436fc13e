import type { Product } from '@toile/contract';

import { type PagedQuery, usePagedQuery } from '../../api/use-paged-query';
import { useCurrentUser } from '../../features/session/session-context';
import { usePendingWishlistChanges } from '../../features/wishlist/use-wishlist-changes';
import { applyChangeToProducts, createWishlistInput } from '../../features/wishlist/wishlist-cache';

/** The user's wishlist, with the changes that the server has not confirmed yet already applied. */
export function useOwnWishlist(): PagedQuery<Product> {
  const query = usePagedQuery('listWishlistItems', createWishlistInput(useCurrentUser().id));
  const pendingChanges = usePendingWishlistChanges();
  if (!query.data) return query;
  return { ...query, data: pendingChanges.reduce(applyChangeToProducts, query.data) };
}
