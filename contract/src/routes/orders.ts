import { z } from 'zod';

import { categorySchema } from '../categories.ts';
import { LIMITS } from '../limits.ts';
import {
  measurementKeySchema,
  measurementSnapshotSchema,
  measurementsInputSchema,
} from '../measurements.ts';
import { orderStatusSchema, roleSchema } from '../order-status.ts';
import type { RouteTable } from '../route.ts';
import {
  calendarDateSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  imageSchema,
  mediaUrlSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';
import { problemReportSchema } from './problem-reports.ts';
import { variantSchema } from './products.ts';
import { storeSummarySchema } from './stores.ts';
import { userSummarySchema } from './users.ts';

export const productSnapshotSchema = z.object({
  name: z.string(),
  category: categorySchema,
  image: imageSchema,
  priceMinor: z.number(),
  leadDays: z.number(),
  requiredMeasurementKeys: z.array(measurementKeySchema),
});
export type ProductSnapshot = z.infer<typeof productSnapshotSchema>;

export const cancellerSchema = z.enum(['customer', 'designer', 'timeout', 'support']);
export type Canceller = z.infer<typeof cancellerSchema>;

export const progressUpdateSchema = z.object({
  id: z.string(),
  /** The order's status when the update was added. */
  status: orderStatusSchema,
  text: z.string(),
  images: z.array(imageSchema),
  createdAt: timestampSchema,
});
export type ProgressUpdate = z.infer<typeof progressUpdateSchema>;

export const orderSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  storeId: z.string(),
  productId: z.string(),
  customer: userSummarySchema,
  store: storeSummarySchema,
  product: productSnapshotSchema,
  variant: variantSchema.nullable(),
  measurementSetId: z.string(),
  measurementSnapshot: measurementSnapshotSchema,
  /** Snapshots that corrections replaced, oldest first. */
  replacedMeasurementSnapshots: z.array(
    measurementSnapshotSchema.extend({ replacedAt: timestampSchema }),
  ),
  notes: z.string(),
  address: z.string(),
  amountMinor: z.number(),
  feeMinor: z.number(),
  currency: z.string(),
  paymentRef: z.string(),
  status: orderStatusSchema,
  statusHistory: z.array(z.object({ status: orderStatusSchema, at: timestampSchema })),
  dueDate: z.string(),
  requestedDeliveryDate: z.string().nullable(),
  /** While `paid`: when the order is cancelled unless the designer confirms it. */
  confirmationDeadline: timestampSchema.nullable(),
  trackingNote: z.string(),
  progressUpdates: z.array(progressUpdateSchema),
  problemReports: z.array(problemReportSchema),
  /** Whether the customer may open a problem report now. */
  canReportProblem: z.boolean(),
  receiptConfirmedAt: timestampSchema.nullable(),
  /** Once `completed`: when the earnings become payable, unless a problem report is open. */
  earningsReleaseAt: timestampSchema.nullable(),
  cancelledBy: cancellerSchema.nullable(),
  refundStatus: z.enum(['pending', 'refunded']).nullable(),
  /** Whether the order is `completed`, its store is open, and its customer has not reviewed it. */
  isReviewInvited: z.boolean(),
  /** Whether the customer or the designer has deleted their account. */
  hasDeletedParty: z.boolean(),
  /** Whether the order changed since the caller last marked it seen. */
  isUnseen: z.boolean(),
  createdAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

const orderPageSchema = createPageSchema(orderSchema);

const orderListQuerySchema = pageQuerySchema.extend({
  role: roleSchema.default('customer'),
  status: z.union([z.enum(['active', 'past']), orderStatusSchema]).optional(),
  /** `due_date` is ascending and applies to `role=designer`. */
  sort: z.enum(['newest', 'due_date']).default('newest'),
  /** With `role=designer`: only this customer's orders. */
  customerId: idSchema.optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const statusChangeSchema = z.object({
  status: orderStatusSchema,
  /** Only with `confirmed`. */
  dueDate: calendarDateSchema.optional(),
  /** Only with `shipped`. */
  trackingNote: createTextSchema(0, LIMITS.orderUpdateTextLength).optional(),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const progressUpdateFieldsSchema = z
  .object({
    text: createTextSchema(0, LIMITS.orderUpdateTextLength).default(''),
    imageUrls: z.array(mediaUrlSchema).max(LIMITS.orderUpdateImageCount).default([]),
  })
  .refine(({ text, imageUrls }) => text !== '' || imageUrls.length > 0, {
    path: ['text'],
    message: 'Expected text or imageUrls',
  });
export type ProgressUpdateFields = z.infer<typeof progressUpdateFieldsSchema>;

export const orderRoutes = {
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: "Lists the caller's orders as customer or as designer.",
    query: orderListQuerySchema,
    response: orderPageSchema,
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'Returns an order to its customer or its designer.',
    params: idParamsSchema,
    response: orderSchema,
  },
  changeOrderStatus: {
    method: 'PATCH',
    path: '/orders/:id/status',
    summary: 'Moves an order to its next status, or cancels and refunds it.',
    params: idParamsSchema,
    body: statusChangeSchema,
    response: orderSchema,
  },
  correctOrderMeasurements: {
    method: 'PUT',
    path: '/orders/:id/measurements',
    summary: "Replaces an order's measurements before `in_progress`, keeping the earlier ones.",
    params: idParamsSchema,
    body: measurementsInputSchema,
    response: orderSchema,
  },
  addProgressUpdate: {
    method: 'POST',
    path: '/orders/:id/progress-updates',
    summary: "Adds the designer's note or photos to an active order's timeline.",
    idempotencyKey: 'optional',
    params: idParamsSchema,
    body: progressUpdateFieldsSchema,
    response: orderSchema,
  },
  markOrderSeen: {
    method: 'PUT',
    path: '/orders/:id/seen',
    summary: "Removes an order from the caller's badge count.",
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
