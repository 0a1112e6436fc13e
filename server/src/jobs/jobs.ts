import type { Job } from './job-runner.ts';
import {
  repeatErasures,
  resumeAccountDeletions,
} from '../modules/account-deletion/account-deletion-service.ts';
import { reconcileCheckouts } from '../modules/checkouts/checkout-reconciliation.ts';
import { cancelUnconfirmedOrders } from '../modules/orders/order-status-service.ts';
import { retryRefunds } from '../modules/orders/refund-service.ts';
import { processWithdrawals } from '../modules/withdrawals/payout-service.ts';

export const JOBS: readonly Job[] = [
  reconcileCheckouts,
  cancelUnconfirmedOrders,
  retryRefunds,
  processWithdrawals,
  resumeAccountDeletions,
  repeatErasures,
];
