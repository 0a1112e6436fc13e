import { routes } from '@toile/contract';

import {
  addWishlistItem,
  listWishlistItems,
  listWishlistProductIds,
  removeWishlistItem,
  setWishlistVisibility,
} from './wishlist-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerWishlistRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listWishlistItems, ({ user, params, query }) =>
    listWishlistItems(context, user, params.id, query.cursor),
  );
  router.addRoute(routes.listWishlistProductIds, async ({ user }) => ({
    productIds: await listWishlistProductIds(context, user._id),
  }));
  router.addRoute(routes.updateWishlist, async ({ user, body }) => {
    await setWishlistVisibility(context, user._id, body.isPublic);
    return body;
  });
  router.addRoute(routes.addWishlistItem, ({ user, params }) =>
    addWishlistItem(context, user._id, params.productId),
  );
  router.addRoute(routes.removeWishlistItem, ({ user, params }) =>
    removeWishlistItem(context, user._id, params.productId),
  );
}
