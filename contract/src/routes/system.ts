import { z } from 'zod';

import type { RouteTable } from '../route.ts';

export const legalDocumentNameSchema = z.enum(['terms', 'privacy']);
export type LegalDocumentName = z.infer<typeof legalDocumentNameSchema>;

export const systemRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while MongoDB does.',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
  getSettings: {
    method: 'GET',
    path: '/settings',
    summary: "Returns the operator's support contact and whether payments are configured.",
    isPublic: true,
    response: z.object({
      supportEmail: z.string(),
      supportPhone: z.string().nullable(),
      arePaymentsAvailable: z.boolean(),
    }),
  },
  getLegalDocument: {
    method: 'GET',
    path: '/legal/:name',
    summary: 'Returns the terms or the privacy policy as Markdown headings and paragraphs.',
    isPublic: true,
    params: z.object({ name: legalDocumentNameSchema }),
    response: z.object({ text: z.string() }),
  },
} as const satisfies RouteTable;
