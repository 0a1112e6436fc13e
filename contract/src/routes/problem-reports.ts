import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import type { RouteTable } from '../route.ts';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  imageSchema,
  mediaUrlSchema,
  timestampSchema,
} from '../schemas.ts';

export const problemKindSchema = z.enum(['fit', 'not_received', 'overdue', 'other']);
export type ProblemKind = z.infer<typeof problemKindSchema>;

export const problemReportSchema = z.object({
  id: z.string(),
  kind: problemKindSchema,
  text: z.string(),
  images: z.array(imageSchema),
  status: z.enum(['open', 'closed']),
  /** The designer's answer. */
  response: z.object({ text: z.string(), createdAt: timestampSchema }).nullable(),
  /** When a party first escalated the report to support. */
  escalatedAt: timestampSchema.nullable(),
  closedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type ProblemReport = z.infer<typeof problemReportSchema>;

export const problemReportFieldsSchema = z.object({
  kind: problemKindSchema,
  text: createTextSchema(1, LIMITS.problemReportTextLength),
  imageUrls: z.array(mediaUrlSchema).max(LIMITS.orderUpdateImageCount).default([]),
});
export type ProblemReportFields = z.infer<typeof problemReportFieldsSchema>;

export const problemResponseFieldsSchema = z.object({
  text: createTextSchema(1, LIMITS.problemReportTextLength),
});

const reportParamsSchema = idParamsSchema.extend({ reportId: idSchema });

export const problemReportRoutes = {
  openProblemReport: {
    method: 'POST',
    path: '/orders/:id/problem-reports',
    summary: "Opens the customer's problem report, which holds the order's earnings.",
    idempotencyKey: 'optional',
    params: idParamsSchema,
    body: problemReportFieldsSchema,
    response: problemReportSchema,
  },
  answerProblemReport: {
    method: 'PUT',
    path: '/orders/:id/problem-reports/:reportId/response',
    summary: "Sets the designer's answer to an open report.",
    params: reportParamsSchema,
    body: problemResponseFieldsSchema,
    response: problemReportSchema,
  },
  closeProblemReport: {
    method: 'POST',
    path: '/orders/:id/problem-reports/:reportId/close',
    summary: 'Closes a report, as its customer.',
    params: reportParamsSchema,
    response: problemReportSchema,
  },
  escalateProblemReport: {
    method: 'POST',
    path: '/orders/:id/problem-reports/:reportId/escalate',
    summary: 'Opens a support ticket for the caller, linked to the order.',
    params: reportParamsSchema,
    response: problemReportSchema,
  },
} as const satisfies RouteTable;
