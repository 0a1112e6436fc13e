import { REPORT_PERIOD_DAYS, addDays } from '@toile/contract';

import type { OrderDocument } from './order-collection.ts';

/** The end of `dueDate` in UTC. */
function getOverdueTime(dueDate: string): Date {
  return addDays(new Date(dueDate), 1);
}

export function calculateReportPeriodEnd(dueDate: string, completedAt: Date): Date {
  const startMs = Math.max(getOverdueTime(dueDate).getTime(), completedAt.getTime());
  return addDays(new Date(startMs), REPORT_PERIOD_DAYS);
}

export function isInReportPeriod(order: OrderDocument, time: Date): boolean {
  if (order.status === 'cancelled') return false;
  if (order.completedAt) return time < calculateReportPeriodEnd(order.dueDate, order.completedAt);
  return order.status === 'shipped' || time >= getOverdueTime(order.dueDate);
}
