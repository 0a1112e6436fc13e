import { z } from 'zod';

import { categorySchema } from '../categories.ts';
import { LIMITS } from '../limits.ts';
import { MEASUREMENT_KEYS, measurementKeySchema } from '../measurements.ts';
import { amountMinorSchema } from '../money.ts';
import type { RouteTable } from '../route.ts';
import {
  createNameSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  imageSchema,
  mediaUrlSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';
import { storeSummarySchema } from './stores.ts';

export const variantSchema = z.object({
  id: z.string(),
  name: z.string(),
  extraPriceMinor: z.number(),
});
export type Variant = z.infer<typeof variantSchema>;

/** What a tile or a post's product strip displays. Inside a post, `images` holds only the cover. */
export const productSummarySchema = z.object({
  id: z.string(),
  storeId: z.string(),
  name: z.string(),
  category: categorySchema,
  priceMinor: z.number(),
  currency: z.string(),
  leadDays: z.number(),
  images: z.array(imageSchema),
  isSaved: z.boolean(),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productSchema = productSummarySchema.extend({
  description: z.string(),
  requiredMeasurementKeys: z.array(measurementKeySchema),
  variants: z.array(variantSchema),
  active: z.boolean(),
  createdAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;

export const productDetailSchema = productSchema.extend({
  store: storeSummarySchema.extend({
    deliveryArea: z.string(),
    ratingSum: z.number(),
    ratingCount: z.number(),
  }),
  isInWishlist: z.boolean(),
});
export type ProductDetail = z.infer<typeof productDetailSchema>;

export const productPageSchema = createPageSchema(productSchema);

export const variantFieldsSchema = z.object({
  /** The id of an existing variant, to keep it across an update. */
  id: idSchema.optional(),
  name: createNameSchema(1, LIMITS.variantNameLength),
  extraPriceMinor: z.int().min(0).max(LIMITS.amountMinor),
});

export const productFieldsSchema = z.object({
  name: createNameSchema(1, LIMITS.productNameLength),
  description: createTextSchema(0, LIMITS.productDescriptionLength),
  category: categorySchema,
  priceMinor: amountMinorSchema,
  leadDays: z.int().min(1).max(LIMITS.leadDays),
  imageUrls: z.array(mediaUrlSchema).min(1).max(LIMITS.productImageCount),
  requiredMeasurementKeys: z.array(measurementKeySchema).max(MEASUREMENT_KEYS.length).optional(),
  variants: z.array(variantFieldsSchema).max(LIMITS.productVariantCount).optional(),
});
export type ProductFields = z.infer<typeof productFieldsSchema>;

export const productSortSchema = z.enum(['newest', 'lead_time']);
export type ProductSort = z.infer<typeof productSortSchema>;

const productListQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
  sort: productSortSchema.default('newest'),
});
export type ProductListQuery = z.infer<typeof productListQuerySchema>;

export const productRoutes = {
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'Lists the products of all stores, newest or shortest lead time first.',
    query: productListQuerySchema,
    response: productPageSchema,
  },
  listStoreProducts: {
    method: 'GET',
    path: '/stores/:id/products',
    summary: "Lists a store's products, or those with a word that starts with `query`.",
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      query: createTextSchema(0, LIMITS.searchQueryLength).optional(),
    }),
    response: productPageSchema,
  },
  createProduct: {
    method: 'POST',
    path: '/products',
    summary: "Adds a product to the caller's store.",
    idempotencyKey: 'optional',
    body: productFieldsSchema,
    response: productDetailSchema,
  },
  getProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'Returns a product with its store.',
    params: idParamsSchema,
    response: productDetailSchema,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/products/:id',
    summary: "Changes one of the caller's products. Existing orders keep their snapshot.",
    params: idParamsSchema,
    body: productFieldsSchema.partial(),
    response: productDetailSchema,
  },
  deleteProduct: {
    method: 'DELETE',
    path: '/products/:id',
    summary: "Removes one of the caller's products from every post and list.",
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
