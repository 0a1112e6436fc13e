import {
  ACTIVE_ORDER_STATUSES,
  ORDER_STATUSES,
  type Order,
  type OrderListQuery,
  type OrderStatus,
  PAST_ORDER_STATUSES,
  type Page,
  type Role,
  calculateDueDate,
} from '@toile/contract';
import type { Filter, UpdateFilter } from 'mongodb';

import type { OrderDocument, OrderSnapshot } from './order-collection.ts';
import { type Actor, getOtherRoles, getRole } from './order-parties.ts';
import { presentOrder, presentOrders } from './order-presenter.ts';
import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { isDuplicateKeyError } from '../../persistence/duplicate-key.ts';
import { NEWEST_FIRST, type PageOrder, findPage } from '../../persistence/pagination.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { requireStoreId } from '../users/user-service.ts';

const EARLIEST_DUE_FIRST: PageOrder = { field: 'dueDate', direction: 1 };

export async function requireOrder(context: Context, orderId: string): Promise<OrderDocument> {
  const order = await context.database.orders.findOne({ _id: orderId });
  if (!order) throw createNotFoundError('Order', orderId);
  return order;
}

/** The order, if `user` is one of its parties and has `requiredRole`, where that is given. */
export async function requireOwnOrder(
  context: Context,
  user: UserDocument,
  orderId: string,
  requiredRole?: Role,
): Promise<OrderDocument> {
  const order = await requireOrder(context, orderId);
  const isParty = [order.customerId, order.designerId].includes(user._id);
  if (!isParty || (requiredRole && getRole(order, user._id) !== requiredRole)) {
    throw createNotFoundError('Order', orderId);
  }
  return order;
}

/** Inserts the `paid` order for a checkout, or returns the one that exists. */
export async function insertOrder(
  context: Context,
  checkoutId: string,
  snapshot: OrderSnapshot,
  paymentRef: string,
): Promise<OrderDocument> {
  const createdAt = context.clock.getTime();
  const order: OrderDocument = {
    _id: checkoutId,
    customerId: snapshot.customerId,
    storeId: snapshot.storeId,
    designerId: snapshot.designerId,
    productId: snapshot.productId,
    product: snapshot.product,
    variant: snapshot.variant,
    measurementSetId: snapshot.measurementSetId,
    measurementSnapshot: snapshot.measurementSnapshot,
    notes: snapshot.notes,
    address: snapshot.address,
    requestedDeliveryDate: snapshot.requestedDeliveryDate,
    amountMinor: snapshot.amountMinor,
    feeMinor: snapshot.feeMinor,
    currency: snapshot.currency,
    paymentRef,
    status: 'paid',
    statusHistory: [{ status: 'paid', at: createdAt }],
    dueDate: calculateDueDate(createdAt, snapshot.product.leadDays),
    replacedMeasurementSnapshots: [],
    trackingNote: '',
    progressUpdates: [],
    problemReports: [],
    hasOpenReport: false,
    completedAt: null,
    receiptConfirmedAt: null,
    earningsReleaseAt: null,
    cancelledBy: null,
    refund: null,
    unseenBy: ['designer'],
    createdAt,
  };
  try {
    await context.database.orders.insertOne(order);
    return order;
  } catch (error) {
    if (!isDuplicateKeyError(error, '_id')) throw error;
    return requireOrder(context, checkoutId);
  }
}

interface OrderUpdate {
  actor: Actor;
  filter: Filter<OrderDocument> & { _id: string };
  update: UpdateFilter<OrderDocument>;
  arrayFilters?: Record<string, unknown>[];
}

/** One atomic write that also marks the order unseen for the others. Null if nothing matches. */
export function updateOrder(
  context: Context,
  { actor, filter, update, arrayFilters }: OrderUpdate,
): Promise<OrderDocument | null> {
  return context.database.orders.findOneAndUpdate(
    filter,
    { ...update, $addToSet: { unseenBy: { $each: getOtherRoles(actor) } } },
    { arrayFilters, returnDocument: 'after' },
  );
}

export async function getOrder(
  context: Context,
  user: UserDocument,
  orderId: string,
): Promise<Order> {
  return presentOrder(context, user, await requireOwnOrder(context, user, orderId));
}

function expandStatusFilter(status: OrderListQuery['status']): readonly OrderStatus[] {
  if (status === 'active') return ACTIVE_ORDER_STATUSES;
  if (status === 'past') return PAST_ORDER_STATUSES;
  return status ? [status] : ORDER_STATUSES;
}

export async function listOrders(
  context: Context,
  user: UserDocument,
  { role, status, sort, customerId, cursor }: OrderListQuery,
): Promise<Page<Order>> {
  const partyFilter =
    role === 'designer' ? { storeId: requireStoreId(user), customerId } : { customerId: user._id };
  const isSortedByDueDate = role === 'designer' && sort === 'due_date';
  // The due date index has `status` as a prefix; listing every status lets MongoDB merge its ranges.
  const statusFilter = (status || isSortedByDueDate) && {
    status: { $in: expandStatusFilter(status) },
  };
  const { items, nextCursor } = await findPage(
    context.database.orders,
    { ...partyFilter, ...statusFilter },
    { cursor, order: isSortedByDueDate ? EARLIEST_DUE_FIRST : NEWEST_FIRST },
  );
  return { items: await presentOrders(context, user, items), nextCursor };
}

export async function getLastAddress(context: Context, user: UserDocument): Promise<string | null> {
  const order = await context.database.orders.findOne(
    { customerId: user._id },
    { sort: { createdAt: -1, _id: -1 }, projection: { address: 1 } },
  );
  return order?.address ?? null;
}

export async function markOrderSeen(
  context: Context,
  user: UserDocument,
  orderId: string,
): Promise<void> {
  const order = await requireOwnOrder(context, user, orderId);
  await context.database.orders.updateOne(
    { _id: orderId },
    { $pull: { unseenBy: getRole(order, user._id) } },
  );
}
