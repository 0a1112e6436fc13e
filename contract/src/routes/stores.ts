import { z } from 'zod';

import { CATEGORIES, categorySchema } from '../categories.ts';
import { LIMITS } from '../limits.ts';
import { currencySchema } from '../money.ts';
import type { RouteTable } from '../route.ts';
import {
  createNameSchema,
  createTextSchema,
  idParamsSchema,
  mediaUrlSchema,
  timestampSchema,
} from '../schemas.ts';

export const storeSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  bannerUrl: z.string().nullable(),
});
export type StoreSummary = z.infer<typeof storeSummarySchema>;

export const storeSchema = storeSummarySchema.extend({
  bio: z.string(),
  categories: z.array(categorySchema),
  currency: z.string(),
  bannerThumbhash: z.string().nullable(),
  deliveryArea: z.string(),
  ratingSum: z.number(),
  ratingCount: z.number(),
  /** The number of reviews with 1, 2, 3, 4 and 5 stars. */
  ratingDistribution: z.array(z.number()),
  /** Whether the caller has blocked the owner. */
  isBlocked: z.boolean(),
  /** Present only for the owner; null if no payout details were given. */
  payoutAccountLast4: z.string().nullable().optional(),
  /** Present only for the owner; true once the store has had a product, even a deleted one. */
  isCurrencyLocked: z.boolean().optional(),
  createdAt: timestampSchema,
});
export type Store = z.infer<typeof storeSchema>;

export const payoutAccountSchema = z.object({
  holderName: createNameSchema(1, 100),
  accountNumber: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .toUpperCase()
    .regex(/^[A-Z0-9]{6,34}$/),
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

export const storeFieldsSchema = z.object({
  name: createNameSchema(LIMITS.storeNameMinLength, LIMITS.storeNameLength),
  bio: createTextSchema(0, LIMITS.storeBioLength),
  categories: z.array(categorySchema).max(CATEGORIES.length),
  currency: currencySchema,
  bannerUrl: mediaUrlSchema.nullable().optional(),
  deliveryArea: createNameSchema(0, LIMITS.deliveryAreaLength).optional(),
  payoutAccount: payoutAccountSchema.optional(),
});
export type StoreFields = z.infer<typeof storeFieldsSchema>;

export const storeRoutes = {
  createStore: {
    method: 'POST',
    path: '/stores',
    summary: "Opens the caller's store and switches the caller to designer mode.",
    idempotencyKey: 'optional',
    body: storeFieldsSchema,
    response: storeSchema,
  },
  getStore: {
    method: 'GET',
    path: '/stores/:id',
    summary: 'Returns a store with its rating.',
    params: idParamsSchema,
    response: storeSchema,
  },
  updateStore: {
    method: 'PATCH',
    path: '/stores/:id',
    summary: "Changes the caller's store. `currency` is fixed once the store has had a product.",
    params: idParamsSchema,
    body: storeFieldsSchema.partial(),
    response: storeSchema,
  },
} as const satisfies RouteTable;
