import { z } from 'zod';

import { categorySchema } from '../categories.ts';
import { LIMITS } from '../limits.ts';
import type { RouteTable } from '../route.ts';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  imageSchema,
  mediaUrlSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';
import { productSummarySchema } from './products.ts';
import { storeSummarySchema } from './stores.ts';

export const postSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  caption: z.string(),
  category: categorySchema,
  images: z.array(imageSchema),
  /** Empty once all of its products are deleted; the post is then visible only to its owner. */
  productIds: z.array(z.string()),
  store: storeSummarySchema,
  products: z.array(productSummarySchema),
  isSaved: z.boolean(),
  createdAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;

const postPageSchema = createPageSchema(postSchema);

export const postFieldsSchema = z.object({
  caption: createTextSchema(0, LIMITS.postCaptionLength),
  category: categorySchema,
  imageUrls: z.array(mediaUrlSchema).min(1).max(LIMITS.postImageCount),
  productIds: z.array(idSchema).min(1).max(LIMITS.postProductCount),
});
export type PostFields = z.infer<typeof postFieldsSchema>;

export const postRoutes = {
  listFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Lists the posts of all stores.',
    query: pageQuerySchema.extend({ category: categorySchema.optional() }),
    response: postPageSchema,
  },
  listStorePosts: {
    method: 'GET',
    path: '/stores/:id/posts',
    summary: "Lists a store's visible posts.",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: postPageSchema,
  },
  listOwnPosts: {
    method: 'GET',
    path: '/me/posts',
    summary: "Lists the caller's posts, including those hidden for lack of a product.",
    query: pageQuerySchema,
    response: postPageSchema,
  },
  listDependentPosts: {
    method: 'GET',
    path: '/products/:id/dependent-posts',
    summary: "Lists the caller's posts that deleting this product would hide.",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: postPageSchema,
  },
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: "Publishes a post with at least one of the caller's products.",
    idempotencyKey: 'optional',
    body: postFieldsSchema,
    response: postSchema,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'Returns a post with its store and products.',
    params: idParamsSchema,
    response: postSchema,
  },
  updatePost: {
    method: 'PATCH',
    path: '/posts/:id',
    summary: "Changes one of the caller's posts.",
    params: idParamsSchema,
    body: postFieldsSchema.partial(),
    response: postSchema,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Deletes one of the caller's posts.",
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
