import {
  CONFIRMATION_PERIOD_DAYS,
  LIMITS,
  type Order,
  type ProblemReport,
  addDays,
} from '@toile/contract';

import type { OrderDocument, ProblemReportDocument } from './order-collection.ts';
import { getRole } from './order-parties.ts';
import { isInReportPeriod } from './report-period.ts';
import type { Context } from '../../context.ts';
import { removeDuplicates } from '../../persistence/ids.ts';
import { loadStoreSummaries } from '../stores/store-presenter.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { loadUserSummaries } from '../users/user-presenter.ts';

export function presentProblemReport(report: ProblemReportDocument): ProblemReport {
  const { response } = report;
  return {
    ...report,
    response: response && { ...response, createdAt: response.createdAt.toISOString() },
    escalatedAt: report.escalatedAt?.toISOString() ?? null,
    closedAt: report.closedAt?.toISOString() ?? null,
    createdAt: report.createdAt.toISOString(),
  };
}

async function findReviewableOrders(
  context: Context,
  orders: OrderDocument[],
): Promise<OrderDocument[]> {
  const completedOrders = orders.filter(({ status }) => status === 'completed');
  if (completedOrders.length === 0) return [];
  const storeIds = removeDuplicates(completedOrders.map(({ storeId }) => storeId));
  const authorIds = removeDuplicates(completedOrders.map(({ customerId }) => customerId));
  const [reviews, openStoreIds] = await Promise.all([
    context.database.reviews
      .find(
        { storeId: { $in: storeIds }, authorId: { $in: authorIds } },
        { projection: { _id: 0, storeId: 1, authorId: 1 } },
      )
      .toArray(),
    context.database.stores.distinct('_id', { _id: { $in: storeIds }, status: 'open' }),
  ]);
  return completedOrders.filter(
    ({ storeId, customerId }) =>
      openStoreIds.includes(storeId) &&
      !reviews.some((review) => review.storeId === storeId && review.authorId === customerId),
  );
}

/** Reads what `orders` refer to in at most four queries, and returns a presenter for them. */
async function loadOrderPresenter(
  context: Context,
  viewer: UserDocument,
  orders: OrderDocument[],
): Promise<(order: OrderDocument) => Order> {
  const customerIds = orders.map(({ customerId }) => customerId);
  const storeIds = orders.map(({ storeId }) => storeId);
  const [getUserSummary, getStoreSummary, reviewableOrders] = await Promise.all([
    loadUserSummaries(context, customerIds, viewer),
    loadStoreSummaries(context, storeIds),
    findReviewableOrders(context, orders),
  ]);
  const time = context.clock.getTime();

  return (order) => ({
    ...order,
    id: order._id,
    customer: getUserSummary(order.customerId),
    store: getStoreSummary(order.storeId),
    replacedMeasurementSnapshots: order.replacedMeasurementSnapshots.map((snapshot) => ({
      ...snapshot,
      replacedAt: snapshot.replacedAt.toISOString(),
    })),
    statusHistory: order.statusHistory.map(({ status, at }) => ({ status, at: at.toISOString() })),
    confirmationDeadline:
      order.status === 'paid'
        ? addDays(order.createdAt, CONFIRMATION_PERIOD_DAYS).toISOString()
        : null,
    progressUpdates: order.progressUpdates.map((update) => ({
      ...update,
      createdAt: update.createdAt.toISOString(),
    })),
    problemReports: order.problemReports.map(presentProblemReport),
    canReportProblem:
      isInReportPeriod(order, time) &&
      !order.hasOpenReport &&
      order.problemReports.length < LIMITS.orderProblemReportCount,
    receiptConfirmedAt: order.receiptConfirmedAt?.toISOString() ?? null,
    earningsReleaseAt: order.earningsReleaseAt?.toISOString() ?? null,
    refundStatus: order.refund?.status ?? null,
    isReviewInvited: reviewableOrders.includes(order),
    hasDeletedParty: order.hasDeletedParty ?? false,
    isUnseen: order.unseenBy.includes(getRole(order, viewer._id)),
    createdAt: order.createdAt.toISOString(),
  });
}

export async function presentOrders(
  context: Context,
  viewer: UserDocument,
  orders: OrderDocument[],
): Promise<Order[]> {
  return orders.map(await loadOrderPresenter(context, viewer, orders));
}

export async function presentOrder(
  context: Context,
  viewer: UserDocument,
  order: OrderDocument,
): Promise<Order> {
  const presentDocument = await loadOrderPresenter(context, viewer, [order]);
  return presentDocument(order);
}
