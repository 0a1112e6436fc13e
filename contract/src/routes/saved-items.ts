import { z } from 'zod';

import type { RouteTable } from '../route.ts';
import { createPageSchema, idSchema, pageQuerySchema } from '../schemas.ts';
import { postSchema } from './posts.ts';
import { productSchema } from './products.ts';

export const savedItemKindSchema = z.enum(['post', 'product']);
export type SavedItemKind = z.infer<typeof savedItemKindSchema>;

const savedItemParamsSchema = z.object({ kind: savedItemKindSchema, targetId: idSchema });

export const savedItemRoutes = {
  listSavedItems: {
    method: 'GET',
    path: '/saved-items',
    summary: "Lists the caller's saved posts or products, most recently saved first.",
    query: pageQuerySchema.extend({ kind: savedItemKindSchema }),
    response: createPageSchema(z.union([postSchema, productSchema])),
  },
  saveItem: {
    method: 'PUT',
    path: '/saved-items/:kind/:targetId',
    summary: 'Saves a post or a product.',
    params: savedItemParamsSchema,
  },
  unsaveItem: {
    method: 'DELETE',
    path: '/saved-items/:kind/:targetId',
    summary: 'Removes a saved post or product.',
    params: savedItemParamsSchema,
  },
} as const satisfies RouteTable;
