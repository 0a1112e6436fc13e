import { z } from 'zod';

import type { RouteTable } from '../route.ts';

export const deletionBlockerSchema = z.enum([
  'open_order',
  'open_problem_report',
  'pending_checkout',
  'pending_refund',
  'pending_withdrawal',
  'withdrawable_balance',
]);
export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;

export const deletionCheckSchema = z.object({
  blockers: z.array(deletionBlockerSchema),
  /** A positive balance below the minimum withdrawal, which deletion forfeits. */
  forfeitedBalance: z.object({ amountMinor: z.number(), currency: z.string() }).nullable(),
});
export type DeletionCheck = z.infer<typeof deletionCheckSchema>;

export const accountDeletionRoutes = {
  checkAccountDeletion: {
    method: 'GET',
    path: '/me/deletion-check',
    summary: 'Returns what prevents deleting the account, and any balance that it would forfeit.',
    response: deletionCheckSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Deletes the caller's account and personal data.",
  },
} as const satisfies RouteTable;
