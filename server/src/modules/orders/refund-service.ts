import type { OrderDocument } from './order-collection.ts';
import { notifyOrderUpdate } from './order-notifications.ts';
import type { Context } from '../../context.ts';
import { processDueDocuments } from '../../jobs/due-documents.ts';
import { requirePaymentProvider } from '../../providers/require-payment-provider.ts';

type Charge = Pick<OrderDocument, '_id' | 'paymentRef' | 'amountMinor' | 'currency'>;

/** An order has its checkout's id, so a payment has one refund key whichever of them refunds it. */
export function refundPayment(
  context: Context,
  { _id, paymentRef, amountMinor, currency }: Charge,
): Promise<void> {
  const refund = { paymentRef, amountMinor, currency, idempotencyKey: `refund:${_id}` };
  return requirePaymentProvider(context).refundPayment(refund);
}

export async function completeRefund(context: Context, order: OrderDocument): Promise<void> {
  await refundPayment(context, order);
  const { modifiedCount } = await context.database.orders.updateOne(
    { _id: order._id, 'refund.status': 'pending' },
    { $set: { refund: { status: 'refunded' } } },
  );
  if (modifiedCount === 1) await notifyOrderUpdate(context, order);
}

export async function retryRefunds(context: Context): Promise<void> {
  const { orders } = context.database;
  await processDueDocuments(context, orders, 'refund.nextAttemptAt', completeRefund);
}
