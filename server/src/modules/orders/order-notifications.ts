import type { OrderStatus, ServerEvent } from '@toile/contract';

import type { OrderDocument } from './order-collection.ts';
import { type Actor, ROLES, getPartyId } from './order-parties.ts';
import type { Context } from '../../context.ts';
import { sendNotification } from '../notifications/notification-service.ts';

const STATUS_PUSH_TEXTS: Record<OrderStatus, string> = {
  paid: 'You have a new order to confirm.',
  confirmed: 'Your order is confirmed.',
  in_progress: 'Work on your order has started.',
  ready: 'Your order is ready.',
  shipped: 'Your order is on its way.',
  completed: 'This order is completed.',
  cancelled: 'This order was cancelled. The payment is being refunded.',
};

interface OrderPush {
  actor: Actor;
  text: string;
}

/** Sends `event` to both parties, for their other devices too, and `push` to all but its actor. */
async function notifyParties(
  context: Context,
  order: OrderDocument,
  event: ServerEvent,
  push?: OrderPush,
): Promise<void> {
  await Promise.all(
    ROLES.map((role) => {
      const target = { type: 'order', role, orderId: order._id } as const;
      const isPushed = push && push.actor !== role;
      return sendNotification(context, {
        userId: getPartyId(order, role),
        event,
        ...(isPushed && { push: { title: order.product.name, body: push.text, target } }),
      });
    }),
  );
}

export function notifyStatusChange(
  context: Context,
  order: OrderDocument,
  actor: Actor,
): Promise<void> {
  const { _id: orderId, status } = order;
  const event = { type: 'order_status_changed', orderId, status } as const;
  return notifyParties(context, order, event, { actor, text: STATUS_PUSH_TEXTS[status] });
}

export function notifyOrderUpdate(
  context: Context,
  order: OrderDocument,
  push?: OrderPush,
): Promise<void> {
  return notifyParties(context, order, { type: 'order_updated', orderId: order._id }, push);
}
