import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import {
  customMeasurementsSchema,
  measurementSnapshotSchema,
  measurementUnitSchema,
  measurementValuesSchema,
  measurementsInputSchema,
} from '../measurements.ts';
import type { RouteTable } from '../route.ts';
import {
  createNameSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';

export const measurementSetSchema = measurementSnapshotSchema.extend({
  id: z.string(),
  /** Set for a customer's own set. */
  ownerUserId: z.string().nullable(),
  /** Set for a set that a designer took. */
  clientId: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type MeasurementSet = z.infer<typeof measurementSetSchema>;

export const measurementLabelSchema = createNameSchema(1, LIMITS.measurementLabelLength);

const createMeasurementSetBodySchema = measurementsInputSchema.safeExtend({
  label: measurementLabelSchema,
  clientId: idSchema.optional(),
});
export type CreateMeasurementSetBody = z.infer<typeof createMeasurementSetBodySchema>;

const updateMeasurementSetBodySchema = z
  .object({
    label: measurementLabelSchema,
    unit: measurementUnitSchema,
    values: measurementValuesSchema,
    customValues: customMeasurementsSchema,
  })
  .partial();
export type UpdateMeasurementSetBody = z.infer<typeof updateMeasurementSetBodySchema>;

export const measurementSetRoutes = {
  listMeasurementSets: {
    method: 'GET',
    path: '/measurement-sets',
    summary: "Lists the caller's own sets, or with `clientId` those taken for that client.",
    query: pageQuerySchema.extend({ clientId: idSchema.optional() }),
    response: createPageSchema(measurementSetSchema),
  },
  createMeasurementSet: {
    method: 'POST',
    path: '/measurement-sets',
    summary: 'Creates a set for the caller, or with `clientId` for one of their clients.',
    idempotencyKey: 'optional',
    body: createMeasurementSetBodySchema,
    response: measurementSetSchema,
  },
  getMeasurementSet: {
    method: 'GET',
    path: '/measurement-sets/:id',
    summary: 'Returns a set.',
    params: idParamsSchema,
    response: measurementSetSchema,
  },
  updateMeasurementSet: {
    method: 'PATCH',
    path: '/measurement-sets/:id',
    summary: 'Changes a set. `values` replaces all values; a new `unit` converts those not sent.',
    params: idParamsSchema,
    body: updateMeasurementSetBodySchema,
    response: measurementSetSchema,
  },
  deleteMeasurementSet: {
    method: 'DELETE',
    path: '/measurement-sets/:id',
    summary: 'Deletes a set. Orders keep their snapshots.',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
