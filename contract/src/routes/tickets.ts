import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import type { RouteTable } from '../route.ts';
import {
  createNameSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';

export const ticketTypeSchema = z.enum(['complaint', 'question']);
export type TicketType = z.infer<typeof ticketTypeSchema>;

export const ticketStatusSchema = z.enum(['open', 'answered', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: ticketTypeSchema,
  subject: z.string(),
  body: z.string(),
  status: ticketStatusSchema,
  reply: z.string().nullable(),
  /** Whether `reply` was written or changed since the caller last marked the ticket as seen. */
  hasUnseenReply: z.boolean(),
  orderId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketFieldsSchema = z.object({
  type: ticketTypeSchema,
  subject: createNameSchema(1, LIMITS.ticketSubjectLength),
  body: createTextSchema(1, LIMITS.ticketBodyLength),
  orderId: idSchema.optional(),
});
export type TicketFields = z.infer<typeof ticketFieldsSchema>;

export const reportedKindSchema = z.enum(['post', 'product', 'store', 'review', 'message']);
export type ReportedKind = z.infer<typeof reportedKindSchema>;

export const reportReasonSchema = z.enum(['spam', 'scam', 'copied', 'offensive', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const contentReportFieldsSchema = z.object({
  kind: reportedKindSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  details: createTextSchema(0, LIMITS.problemReportTextLength).default(''),
});
export type ContentReportFields = z.infer<typeof contentReportFieldsSchema>;

export const ticketRoutes = {
  listTickets: {
    method: 'GET',
    path: '/tickets',
    summary: "Lists the caller's tickets.",
    query: pageQuerySchema,
    response: createPageSchema(ticketSchema),
  },
  createTicket: {
    method: 'POST',
    path: '/tickets',
    summary: "Submits a complaint or a question, optionally about one of the caller's orders.",
    idempotencyKey: 'optional',
    body: ticketFieldsSchema,
    response: ticketSchema,
  },
  getTicket: {
    method: 'GET',
    path: '/tickets/:id',
    summary: "Returns a ticket with the staff's reply.",
    params: idParamsSchema,
    response: ticketSchema,
  },
  markTicketSeen: {
    method: 'PUT',
    path: '/tickets/:id/seen',
    summary: "Removes a ticket's current reply from the caller's badge count.",
    params: idParamsSchema,
  },
  reportContent: {
    method: 'POST',
    path: '/content-reports',
    summary: 'Reports a post, product, store, review or message as a complaint ticket.',
    idempotencyKey: 'optional',
    body: contentReportFieldsSchema,
    response: ticketSchema,
  },
} as const satisfies RouteTable;
