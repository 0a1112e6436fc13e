import {
  ACTIVE_ORDER_STATUSES,
  LIMITS,
  type Order,
  type ProgressUpdateFields,
} from '@toile/contract';

import { createItemFields, findExistingItem } from './embedded-idempotency.ts';
import { notifyOrderUpdate } from './order-notifications.ts';
import { presentOrder } from './order-presenter.ts';
import { requireOwnOrder, updateOrder } from './order-service.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { shareImages } from '../media/attachment-service.ts';
import type { UserDocument } from '../users/user-collection.ts';

export async function addProgressUpdate(
  context: Context,
  user: UserDocument,
  orderId: string,
  input: ProgressUpdateFields,
  idempotencyKey?: string,
): Promise<Order> {
  const order = await requireOwnOrder(context, user, orderId, 'designer');
  const { status, progressUpdates } = order;
  const itemFields = createItemFields(idempotencyKey, input);
  if (findExistingItem(progressUpdates, itemFields)) return presentOrder(context, user, order);
  if (!ACTIVE_ORDER_STATUSES.includes(status)) {
    throw new ApiError('invalid_transition', `Order ${orderId} is ${status}`);
  }
  if (progressUpdates.length >= LIMITS.orderProgressUpdateCount) {
    const message = `Order ${orderId} has ${LIMITS.orderProgressUpdateCount} progress updates`;
    throw new ApiError('limit_exceeded', message);
  }

  const parties = { ownerId: user._id, readerUserId: order.customerId };
  const images = await shareImages(context, parties, 'imageUrls', input.imageUrls);
  const createdAt = context.clock.getTime();
  const updatedOrder = await updateOrder(context, {
    actor: 'designer',
    filter: { _id: orderId, status, progressUpdates: { $size: progressUpdates.length } },
    update: {
      $push: { progressUpdates: { ...itemFields, status, text: input.text, images, createdAt } },
    },
  });
  // A concurrent update or status change came first; the checks apply to its result.
  if (!updatedOrder) return addProgressUpdate(context, user, orderId, input, idempotencyKey);

  const text = 'The designer added an update to your order.';
  await notifyOrderUpdate(context, updatedOrder, { actor: 'designer', text });
  return presentOrder(context, user, updatedOrder);
}
