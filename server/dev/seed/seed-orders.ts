import { randomUUID } from 'node:crypto';

import {
  type CheckoutResult,
  ORDER_PROGRESS_STATUSES,
  type Order,
  routes,
  toCalendarDate,
} from '@toile/contract';

import { CUSTOMERS } from './data/customers.ts';
import {
  DECLINED_PRODUCT,
  type OrderEventSeed,
  type OrderSeed,
  RECENT_ORDERS,
} from './data/orders.ts';
import { PAST_ORDERS, type PastOrderSeed } from './data/past-orders.ts';
import {
  type SeedContext,
  getTimeDaysAgo,
  requireUser,
  requireValue,
  setDaysAgo,
} from './seed-context.ts';
import { uploadArtwork } from './seed-images.ts';
import { reconcileCheckouts } from '../../src/modules/checkouts/checkout-reconciliation.ts';
import { placeOrder } from '../../src/modules/checkouts/checkout-service.ts';
import { correctOrderMeasurements } from '../../src/modules/orders/order-measurement-service.ts';
import { markOrderSeen } from '../../src/modules/orders/order-service.ts';
import { changeOrderStatus } from '../../src/modules/orders/order-status-service.ts';
import {
  answerProblemReport,
  openProblemReport,
} from '../../src/modules/orders/problem-report-service.ts';
import { addProgressUpdate } from '../../src/modules/orders/progress-update-service.ts';
import type { ProductDocument } from '../../src/modules/products/product-collection.ts';
import { requireVisibleProduct } from '../../src/modules/products/product-service.ts';
import { saveReview } from '../../src/modules/reviews/review-service.ts';
import type { UserDocument } from '../../src/modules/users/user-collection.ts';
import { TEST_CARD_NUMBERS } from '../fake-payment-provider.ts';

const TRACKING_NOTE = 'DHL Express, tracking number 4821 7730 15';
const ANSWER_DELAY_MS = 3 * 60 * 60 * 1000;
/** An order that changed more recently than this keeps its badge. */
const UNSEEN_PERIOD_DAYS = 1;

interface OrderWithParties {
  order: Order;
  customer: UserDocument;
  designer: UserDocument;
}

type TimelineEvent = OrderEventSeed | { type: 'status'; daysAgo: number; status: Order['status'] };

function requireProduct(context: SeedContext, productKey: string): Promise<ProductDocument> {
  return requireVisibleProduct(context, requireValue(context.productIds, productKey));
}

async function payForOrder(
  context: SeedContext,
  seed: OrderSeed,
  cardNumber: string,
): Promise<CheckoutResult> {
  const product = await requireProduct(context, seed.product);
  const variant =
    product.variants.find(({ name }) => name === seed.variantName) ?? product.variants[0];
  setDaysAgo(context, seed.statusDaysAgo[0]);
  const fields = routes.placeOrder.body.parse({
    productId: product._id,
    measurementSetId: requireValue(context.measurementSetIds, seed.customer),
    notes: seed.notes,
    address: CUSTOMERS[seed.customer].address,
    variantId: variant?.id,
    expectedAmountMinor: product.priceMinor + (variant?.extraPriceMinor ?? 0),
    requestedDeliveryDate:
      seed.neededInDays && toCalendarDate(getTimeDaysAgo(context, -seed.neededInDays)),
    card: { number: cardNumber, expiryMonth: 12, expiryYear: 2099, securityCode: '123' },
  });
  return placeOrder(context, await requireUser(context, seed.customer), fields, randomUUID());
}

function uploadOrderImages(
  context: SeedContext,
  user: UserDocument,
  artworkNames: string[],
): Promise<string[]> {
  return Promise.all(artworkNames.map((name) => uploadArtwork(context, user, 'order', name)));
}

async function applyEvent(
  context: SeedContext,
  parties: OrderWithParties,
  event: TimelineEvent,
): Promise<unknown> {
  const { order, customer, designer } = parties;
  setDaysAgo(context, event.daysAgo);
  switch (event.type) {
    case 'status': {
      const trackingNote = event.status === 'shipped' ? TRACKING_NOTE : undefined;
      return changeOrderStatus(context, designer, order.id, { status: event.status, trackingNote });
    }
    case 'receipt':
      return changeOrderStatus(context, customer, order.id, { status: 'completed' });
    case 'cancellation':
      return changeOrderStatus(context, parties[event.role], order.id, { status: 'cancelled' });
    case 'correction': {
      const { unit, customValues } = order.measurementSnapshot;
      return correctOrderMeasurements(context, customer, order.id, {
        unit,
        customValues,
        values: event.values,
      });
    }
    case 'progress': {
      const imageUrls = await uploadOrderImages(context, designer, event.images);
      return addProgressUpdate(
        context,
        designer,
        order.id,
        { text: event.text, imageUrls },
        undefined,
      );
    }
    case 'fit_report': {
      const imageUrls = await uploadOrderImages(context, customer, event.images);
      const fields = { kind: 'fit', text: event.text, imageUrls } as const;
      const report = await openProblemReport(context, customer, order.id, fields, undefined);
      context.clock.advanceBy(ANSWER_DELAY_MS);
      return answerProblemReport(
        context,
        designer,
        { orderId: order.id, reportId: report.id },
        event.answer,
      );
    }
  }
}

/** Everything after the payment, oldest first. */
function buildTimeline({ statusDaysAgo, events = [] }: OrderSeed): TimelineEvent[] {
  const statusEvents = ORDER_PROGRESS_STATUSES.flatMap((status, index): TimelineEvent[] => {
    const daysAgo = statusDaysAgo[index];
    return status === 'paid' || daysAgo === undefined ? [] : [{ type: 'status', daysAgo, status }];
  });
  return [...statusEvents, ...events].sort((left, right) => right.daysAgo - left.daysAgo);
}

async function seedOrder(context: SeedContext, seed: OrderSeed): Promise<Order> {
  const result = await payForOrder(context, seed, TEST_CARD_NUMBERS.approved);
  if (result.status !== 'approved') {
    throw new Error(`The order of ${seed.product} is ${result.status}`);
  }
  const { order } = result;
  const customer = await requireUser(context, seed.customer);
  const designer = await context.database.users.findOne({ _id: order.store.ownerId });
  if (!designer) throw new Error(`Store ${order.storeId} has no owner`);

  for (const event of buildTimeline(seed)) {
    await applyEvent(context, { order, customer, designer }, event);
  }
  if (context.clock.getTime() < getTimeDaysAgo(context, UNSEEN_PERIOD_DAYS)) {
    await markOrderSeen(context, customer, order.id);
    await markOrderSeen(context, designer, order.id);
  }
  return order;
}

async function seedPastOrder(
  context: SeedContext,
  { daysAgo, customer, product, review }: PastOrderSeed,
): Promise<void> {
  const { leadDays } = await requireProduct(context, product);
  const paidDaysAgo = daysAgo + leadDays + 2;
  const order = await seedOrder(context, {
    customer,
    product,
    statusDaysAgo: [paidDaysAgo, paidDaysAgo - 1, paidDaysAgo - 3, daysAgo + 4, daysAgo + 3],
    events: [{ type: 'receipt', daysAgo }],
  });
  if (!review) return;
  setDaysAgo(context, daysAgo - 1);
  await saveReview(context, order.customerId, order.storeId, review);
}

async function seedDeclinedCheckout(context: SeedContext): Promise<void> {
  const seed: OrderSeed = { customer: 'customer', product: DECLINED_PRODUCT, statusDaysAgo: [1] };
  await payForOrder(context, seed, TEST_CARD_NUMBERS.declinedLate);
  setDaysAgo(context, 0.9);
  await reconcileCheckouts(context);
}

export async function seedOrders(context: SeedContext): Promise<void> {
  // Oldest first, so that a client's creation date is that of their first order.
  for (const seed of PAST_ORDERS.toSorted((left, right) => right.daysAgo - left.daysAgo)) {
    await seedPastOrder(context, seed);
  }
  for (const seed of RECENT_ORDERS) await seedOrder(context, seed);
  await seedDeclinedCheckout(context);
}
