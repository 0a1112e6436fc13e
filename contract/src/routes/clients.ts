import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { orderStatusSchema } from '../order-status.ts';
import type { RouteTable } from '../route.ts';
import {
  createNameSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';
import { normalizeTypedNumber } from '../typed-number.ts';

export const clientSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  userId: z.string().nullable(),
  name: z.string(),
  notes: z.string(),
  phone: z.string(),
  source: z.enum(['added', 'purchase']),
  avatarUrl: z.string().nullable(),
  orderCount: z.number(),
  /** The status of the client's newest active order. */
  activeOrderStatus: orderStatusSchema.nullable(),
  /** When the designer last saved a measurement set for the client. */
  lastMeasuredAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Client = z.infer<typeof clientSchema>;

export const clientFieldsSchema = z.object({
  name: createNameSchema(1, LIMITS.clientNameLength),
  notes: createTextSchema(0, LIMITS.clientNotesLength).optional(),
  phone: createNameSchema(0, 30)
    .overwrite(normalizeTypedNumber)
    .regex(/^$|^\(?\+?(?:[ ()./-]*\d){3,}\)?$/)
    .optional(),
});
export type ClientFields = z.infer<typeof clientFieldsSchema>;

const clientListQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(0, LIMITS.searchQueryLength).optional(),
  sort: z.enum(['newest', 'name']).default('newest'),
});
export type ClientListQuery = z.infer<typeof clientListQuerySchema>;

export const clientRoutes = {
  listClients: {
    method: 'GET',
    path: '/clients',
    summary: "Lists the store's clients, or those with a word that starts with `query`.",
    query: clientListQuerySchema,
    response: createPageSchema(clientSchema),
  },
  createClient: {
    method: 'POST',
    path: '/clients',
    summary: "Adds a client to the caller's store.",
    idempotencyKey: 'optional',
    body: clientFieldsSchema,
    response: clientSchema,
  },
  getClient: {
    method: 'GET',
    path: '/clients/:id',
    summary: 'Returns a client.',
    params: idParamsSchema,
    response: clientSchema,
  },
  updateClient: {
    method: 'PATCH',
    path: '/clients/:id',
    summary: "Changes a client's name, phone or notes.",
    params: idParamsSchema,
    body: clientFieldsSchema.partial(),
    response: clientSchema,
  },
  deleteClient: {
    method: 'DELETE',
    path: '/clients/:id',
    summary: 'Deletes an added client with their measurement sets.',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
