import { z } from 'zod';

import { categorySchema } from '../categories.ts';
import { LIMITS } from '../limits.ts';
import type { RouteTable } from '../route.ts';
import { createTextSchema } from '../schemas.ts';
import { postSchema } from './posts.ts';
import { productSchema } from './products.ts';
import { storeSummarySchema } from './stores.ts';

export const searchResultsSchema = z.object({
  stores: z.array(storeSummarySchema.extend({ categories: z.array(categorySchema) })),
  products: z.array(productSchema),
  posts: z.array(postSchema),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

export const searchRoutes = {
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Finds up to 20 stores, products and posts by word prefix, ignoring case and accents.',
    query: z.object({ query: createTextSchema(0, LIMITS.searchQueryLength) }),
    response: searchResultsSchema,
  },
} as const satisfies RouteTable;
