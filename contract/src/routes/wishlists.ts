import { z } from 'zod';

import type { RouteTable } from '../route.ts';
import { idParamsSchema, idSchema, pageQuerySchema } from '../schemas.ts';
import { productPageSchema } from './products.ts';

const wishlistItemParamsSchema = z.object({ productId: idSchema });
const wishlistVisibilitySchema = z.object({ isPublic: z.boolean() });

export const wishlistRoutes = {
  listWishlistItems: {
    method: 'GET',
    path: '/users/:id/wishlist',
    summary: "Lists a wishlist's products. Another user's private wishlist is `not_found`.",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: productPageSchema,
  },
  listWishlistProductIds: {
    method: 'GET',
    path: '/wishlist/product-ids',
    summary: "Lists the id of every product in the caller's wishlist, deleted ones included.",
    response: z.object({ productIds: z.array(idSchema) }),
  },
  updateWishlist: {
    method: 'PATCH',
    path: '/wishlist',
    summary: "Makes the caller's wishlist public or private.",
    body: wishlistVisibilitySchema,
    response: wishlistVisibilitySchema,
  },
  addWishlistItem: {
    method: 'PUT',
    path: '/wishlist/items/:productId',
    summary: "Adds a product to the caller's wishlist.",
    params: wishlistItemParamsSchema,
  },
  removeWishlistItem: {
    method: 'DELETE',
    path: '/wishlist/items/:productId',
    summary: "Removes a product from the caller's wishlist.",
    params: wishlistItemParamsSchema,
  },
} as const satisfies RouteTable;
