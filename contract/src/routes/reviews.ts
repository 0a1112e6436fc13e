import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import type { RouteTable } from '../route.ts';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';
import { storeSummarySchema } from './stores.ts';
import { userSummarySchema } from './users.ts';

export const MAX_RATING = 5;

export const reviewSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  authorId: z.string(),
  rating: z.number(),
  text: z.string(),
  author: userSummarySchema,
  store: storeSummarySchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewFieldsSchema = z.object({
  rating: z.int().min(1).max(MAX_RATING),
  text: createTextSchema(0, LIMITS.reviewTextLength).default(''),
});
export type ReviewFields = z.infer<typeof reviewFieldsSchema>;

export const reviewRoutes = {
  listStoreReviews: {
    method: 'GET',
    path: '/stores/:id/reviews',
    summary: "Lists a store's reviews.",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  listOwnReviews: {
    method: 'GET',
    path: '/me/reviews',
    summary: "Lists the caller's reviews.",
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  getOwnReview: {
    method: 'GET',
    path: '/stores/:id/review',
    summary: "Returns the caller's review of a store, if any, and whether they may write one.",
    params: idParamsSchema,
    response: z.object({ review: reviewSchema.nullable(), canReview: z.boolean() }),
  },
  saveReview: {
    method: 'PUT',
    path: '/stores/:id/review',
    summary: "Creates or replaces the caller's review of a store.",
    params: idParamsSchema,
    body: reviewFieldsSchema,
    response: reviewSchema,
  },
  deleteReview: {
    method: 'DELETE',
    path: '/stores/:id/review',
    summary: "Deletes the caller's review of a store.",
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
