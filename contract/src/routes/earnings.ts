import { z } from 'zod';

import { amountMinorSchema } from '../money.ts';
import type { RouteTable } from '../route.ts';
import { createPageSchema, pageQuerySchema, timestampSchema } from '../schemas.ts';
import { orderSchema } from './orders.ts';

export const dashboardSchema = z.object({
  completedCount: z.number(),
  earnedMinor: z.number(),
  availableMinor: z.number(),
  currency: z.string(),
  /** The last 12 months as `YYYY-MM`, oldest first, including months with no earnings. */
  monthlyEarnings: z.array(z.object({ month: z.string(), earnedMinor: z.number() })),
  recentOrders: z.array(orderSchema),
  hasProducts: z.boolean(),
  hasPosts: z.boolean(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const balanceSchema = z.object({
  currency: z.string(),
  availableMinor: z.number(),
  /** The part of `availableMinor` that is released and can be paid out now. */
  payableMinor: z.number(),
  /** When the last unreleased earnings are released; null if none has a date. */
  fullyPayableAt: timestampSchema.nullable(),
  /** Earnings that an open problem report holds. */
  heldMinor: z.number(),
  hasPendingWithdrawal: z.boolean(),
  payoutAccountLast4: z.string().nullable(),
});
export type Balance = z.infer<typeof balanceSchema>;

export const withdrawalStatusSchema = z.enum(['requested', 'processing', 'paid', 'rejected']);
export type WithdrawalStatus = z.infer<typeof withdrawalStatusSchema>;

export const rejectionReasonSchema = z.enum(['provider_rejected', 'negative_balance', 'support']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const withdrawalSchema = z.object({
  id: z.string(),
  storeId: z.string(),
  amountMinor: z.number(),
  currency: z.string(),
  status: withdrawalStatusSchema,
  providerRef: z.string().nullable(),
  /** While `requested`: when released earnings will cover it; null if an open report holds them. */
  expectedAt: timestampSchema.nullable(),
  rejectionReason: rejectionReasonSchema.nullable(),
  createdAt: timestampSchema,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export const earningsRoutes = {
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "Returns the earnings and the 10 newest orders of the caller's store.",
    response: dashboardSchema,
  },
  getBalance: {
    method: 'GET',
    path: '/balance',
    summary: "Returns the caller's available balance and how much of it can be paid now.",
    response: balanceSchema,
  },
  listWithdrawals: {
    method: 'GET',
    path: '/withdrawals',
    summary: "Lists the withdrawals of the caller's store.",
    query: pageQuerySchema,
    response: createPageSchema(withdrawalSchema),
  },
  requestWithdrawal: {
    method: 'POST',
    path: '/withdrawals',
    summary: 'Requests a payout of part of the available balance.',
    idempotencyKey: 'optional',
    body: z.object({ amountMinor: amountMinorSchema }),
    response: withdrawalSchema,
  },
} as const satisfies RouteTable;
