import { isDeepStrictEqual } from 'node:util';

import {
  CORRECTABLE_STATUSES,
  LIMITS,
  type MeasurementKey,
  type MeasurementSnapshot,
  type MeasurementValues,
  type Order,
  findMissingMeasurementKeys,
} from '@toile/contract';

import { notifyOrderUpdate } from './order-notifications.ts';
import { presentOrder } from './order-presenter.ts';
import { requireOwnOrder, updateOrder } from './order-service.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import type { UserDocument } from '../users/user-collection.ts';

export function assertRequiredMeasurements(
  requiredKeys: readonly MeasurementKey[],
  values: MeasurementValues,
): void {
  const missingKeys = findMissingMeasurementKeys(requiredKeys, values);
  if (missingKeys.length > 0) {
    throw new ApiError('measurements_missing', `The product requires ${missingKeys.join(', ')}`);
  }
}

/** Sending the order's current measurements succeeds and changes nothing. */
export async function correctOrderMeasurements(
  context: Context,
  user: UserDocument,
  orderId: string,
  measurements: Omit<MeasurementSnapshot, 'label'>,
): Promise<Order> {
  const order = await requireOwnOrder(context, user, orderId, 'customer');
  const { measurementSnapshot: currentSnapshot, replacedMeasurementSnapshots } = order;
  const measurementSnapshot = { ...currentSnapshot, ...measurements };
  if (isDeepStrictEqual(measurementSnapshot, currentSnapshot)) {
    return presentOrder(context, user, order);
  }
  if (!CORRECTABLE_STATUSES.includes(order.status)) {
    throw new ApiError('correction_period_ended', `Order ${orderId} is ${order.status}`);
  }
  assertRequiredMeasurements(order.product.requiredMeasurementKeys, measurements.values);
  if (replacedMeasurementSnapshots.length >= LIMITS.orderCorrectionCount) {
    const message = `Order ${orderId} has ${LIMITS.orderCorrectionCount} corrections`;
    throw new ApiError('limit_exceeded', message);
  }

  const replacedAt = context.clock.getTime();
  const updatedOrder = await updateOrder(context, {
    actor: 'customer',
    filter: {
      _id: orderId,
      status: { $in: CORRECTABLE_STATUSES },
      replacedMeasurementSnapshots: { $size: replacedMeasurementSnapshots.length },
    },
    update: {
      $set: { measurementSnapshot },
      $push: { replacedMeasurementSnapshots: { ...currentSnapshot, replacedAt } },
    },
  });
  // A concurrent correction or status change came first; the checks apply to its result.
  if (!updatedOrder) return correctOrderMeasurements(context, user, orderId, measurements);

  const text = 'The customer corrected the measurements.';
  await notifyOrderUpdate(context, updatedOrder, { actor: 'customer', text });
  return presentOrder(context, user, updatedOrder);
}
