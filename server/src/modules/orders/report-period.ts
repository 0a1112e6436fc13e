import { calculateReportPeriodEnd, getOverdueTime } from '@toile/contract';

import type { OrderDocument } from './order-collection.ts';

export function isInReportPeriod(order: OrderDocument, time: Date): boolean {
  if (order.status === 'cancelled') return false;
  if (order.completedAt) return time < calculateReportPeriodEnd(order.dueDate, order.completedAt);
  return order.status === 'shipped' || time >= getOverdueTime(order.dueDate);
}
