import type { Order, OrderStatus, ProblemKind } from '@toile/contract';

import { findOpenReport, getStatusChangeTime, isAwaitingShipment } from './order-state';
import { countDaysUntil, formatShortDate } from '../formatting/dates';
import { formatCount } from '../formatting/numbers';

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  paid: 'Paid',
  confirmed: 'Confirmed',
  in_progress: 'In progress',
  ready: 'Ready',
  shipped: 'Shipped',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const PROBLEM_KIND_LABELS: Record<ProblemKind, string> = {
  fit: "It doesn't fit",
  not_received: "It hasn't arrived",
  overdue: "It's overdue",
  other: 'Something else',
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "yesterday", "today", "tomorrow" or the short date. */
export function formatRelativeDay(date: string): string {
  return RELATIVE_DAY_NAMES[countDaysUntil(date)] ?? formatShortDate(date);
}

interface OrderTiming {
  /** Starts in lower case. */
  text: string;
  /** Late, or held by a problem report. */
  isCritical: boolean;
}

/** The one date or problem that a list shows for `order`. */
export function describeOrderTiming(order: Order): OrderTiming {
  if (findOpenReport(order)) return { text: 'problem reported', isCritical: true };
  if (!isAwaitingShipment(order)) {
    const day = formatRelativeDay(getStatusChangeTime(order));
    return { text: order.status === 'shipped' ? `sent ${day}` : day, isCritical: false };
  }
  const dayCount = countDaysUntil(order.dueDate);
  return dayCount < 0
    ? { text: `${formatCount(-dayCount, 'day')} late`, isCritical: true }
    : { text: `due ${formatRelativeDay(order.dueDate)}`, isCritical: false };
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
