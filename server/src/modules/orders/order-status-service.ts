import {
  CONFIRMATION_PERIOD_DAYS,
  MAX_DUE_DATE_DAYS,
  ORDER_PROGRESS_STATUSES,
  type Order,
  type OrderStatus,
  type Role,
  type StatusChange,
  addDays,
  calculateReportPeriodEnd,
  countDaysBetween,
  getNextStatuses,
  getSourceStatuses,
  toCalendarDate,
} from '@toile/contract';
import type { Filter, MatchKeysAndValues } from 'mongodb';

import type { OrderDocument } from './order-collection.ts';
import { notifyStatusChange } from './order-notifications.ts';
import { type Actor, getRole } from './order-parties.ts';
import { presentOrder } from './order-presenter.ts';
import { requireOrder, requireOwnOrder, updateOrder } from './order-service.ts';
import { completeRefund } from './refund-service.ts';
import { ApiError, createFieldError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { JOB_BATCH_SIZE } from '../../jobs/due-documents.ts';
import { ignoreProviderFailure } from '../../providers/require-payment-provider.ts';
import type { UserDocument } from '../users/user-collection.ts';

interface Transition {
  actor: Actor;
  sourceStatuses: readonly OrderStatus[];
  status: OrderStatus;
  filter?: Filter<OrderDocument>;
  changes: MatchKeysAndValues<OrderDocument>;
}

/** Writes the status, its history and `changes` atomically. Null if the order no longer qualifies. */
async function applyTransition(
  context: Context,
  orderId: string,
  { actor, sourceStatuses, status, filter, changes }: Transition,
): Promise<OrderDocument | null> {
  const time = context.clock.getTime();
  const isFinal = status === 'completed' || status === 'cancelled';
  const reportChanges = isFinal && {
    hasOpenReport: false,
    'problemReports.$[report].status': 'closed',
    'problemReports.$[report].closedAt': time,
  };
  const order = await updateOrder(context, {
    actor,
    filter: { ...filter, _id: orderId, status: { $in: sourceStatuses } },
    update: {
      $set: { status, ...changes, ...reportChanges },
      $push: { statusHistory: { status, at: time } },
    },
    arrayFilters: isFinal ? [{ 'report.status': 'open' }] : undefined,
  });
  if (order) await notifyStatusChange(context, order, actor);
  return order;
}

/** Attempts the refund at once; retryRefunds repeats it after a provider failure or a crash. */
async function cancelOrder(
  context: Context,
  orderId: string,
  actor: Actor,
  sourceStatuses: readonly OrderStatus[],
): Promise<void> {
  const order = await applyTransition(context, orderId, {
    actor,
    sourceStatuses,
    status: 'cancelled',
    changes: {
      cancelledBy: actor,
      earningsReleaseAt: null,
      refund: { status: 'pending', nextAttemptAt: context.clock.getTime() },
    },
  });
  if (order) await completeRefund(context, order).catch(ignoreProviderFailure);
}

function buildCompletionUpdate(
  order: OrderDocument,
  role: Role,
  completedAt: Date,
): Pick<Transition, 'filter' | 'changes'> {
  if (role === 'customer') {
    const changes = { completedAt, receiptConfirmedAt: completedAt };
    return { changes: { ...changes, earningsReleaseAt: completedAt } };
  }
  const earningsReleaseAt = calculateReportPeriodEnd(order.dueDate, completedAt);
  return { filter: { hasOpenReport: false }, changes: { completedAt, earningsReleaseAt } };
}

function validateStatusChange(order: OrderDocument, change: StatusChange, time: Date): void {
  const { status, dueDate, trackingNote } = change;
  if (trackingNote && status !== 'shipped') {
    throw createFieldError('trackingNote', 'Expected only with status shipped');
  }
  if (dueDate === undefined || dueDate === order.dueDate) return;
  if (status !== 'confirmed') {
    throw createFieldError('dueDate', 'Expected only with status confirmed');
  }
  const dayCount = countDaysBetween(toCalendarDate(time), dueDate);
  // West of UTC, the designer's current date can be one day before the UTC date.
  if (dayCount < -1 || dayCount > MAX_DUE_DATE_DAYS) {
    throw createFieldError('dueDate', `Expected a date within the next ${MAX_DUE_DATE_DAYS} days`);
  }
}

async function requestTransition(
  context: Context,
  order: OrderDocument,
  role: Role,
  change: StatusChange,
): Promise<void> {
  const { status, dueDate, trackingNote } = change;
  const time = context.clock.getTime();
  validateStatusChange(order, change, time);
  const sourceStatuses = getSourceStatuses(role, status);
  if (status === 'cancelled') return cancelOrder(context, order._id, role, sourceStatuses);

  const details =
    status === 'completed'
      ? buildCompletionUpdate(order, role, time)
      : { changes: { dueDate, trackingNote } };
  await applyTransition(context, order._id, { actor: role, sourceStatuses, status, ...details });
}

/** Requesting the current status succeeds and changes nothing. */
export async function changeOrderStatus(
  context: Context,
  user: UserDocument,
  orderId: string,
  change: StatusChange,
): Promise<Order> {
  const { status } = change;
  let order = await requireOwnOrder(context, user, orderId);
  const role = getRole(order, user._id);
  if (getNextStatuses(role, order.status).includes(status)) {
    await requestTransition(context, order, role, change);
    order = await requireOrder(context, orderId);
    // The history also counts if a concurrent request has already moved the order further.
    if (order.statusHistory.some((entry) => entry.status === status)) {
      return presentOrder(context, user, order);
    }
    if (status === 'completed' && order.status === 'shipped') {
      throw new ApiError('problem_report_open', `Order ${orderId} has an open problem report`);
    }
  }
  if (order.status === status) return presentOrder(context, user, order);
  const message = `The ${role} cannot move order ${orderId} from ${order.status} to ${status}`;
  throw new ApiError('invalid_transition', message);
}

/** For support: cancels and refunds an order in any status. Safe to repeat. */
export async function refundOrder(context: Context, orderId: string): Promise<OrderDocument> {
  await cancelOrder(context, orderId, 'support', ORDER_PROGRESS_STATUSES);
  return requireOrder(context, orderId);
}

export async function cancelUnconfirmedOrders(context: Context): Promise<void> {
  const cutoffTime = addDays(context.clock.getTime(), -CONFIRMATION_PERIOD_DAYS);
  const orders = await context.database.orders
    .find(
      { status: 'paid', createdAt: { $lte: cutoffTime } },
      { projection: { _id: 1 }, limit: JOB_BATCH_SIZE },
    )
    .toArray();
  await Promise.all(orders.map(({ _id }) => cancelOrder(context, _id, 'timeout', ['paid'])));
}
