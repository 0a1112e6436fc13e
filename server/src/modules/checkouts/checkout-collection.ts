import type { IndexDescription } from 'mongodb';

import { type IdempotencyFields, idempotencyIndex } from '../../persistence/idempotency.ts';
import type { OrderSnapshot } from '../orders/order-collection.ts';

export interface CheckoutDocument extends OrderSnapshot, IdempotencyFields {
  /** Also the payment's reference at the provider, and the id of the resulting order. */
  _id: string;
  status: 'pending' | 'approved' | 'declined';
  /** Set before the order is inserted. From then on the checkout cannot be declined. */
  approvedPaymentRef: string | null;
  /** Whether `GET /checkouts` returns it: while pending, and after a late decline until dismissed. */
  isListed: boolean;
  /** Set if the provider approved the payment after the checkout was declined. */
  refundStatus: 'pending' | 'refunded' | null;
  /** Present while the payment may still need an order or a refund. */
  nextAttemptAt?: Date;
  createdAt: Date;
}

export const checkoutIndexes: IndexDescription[] = [
  idempotencyIndex,
  {
    key: { customerId: 1, productId: 1 },
    unique: true,
    partialFilterExpression: { status: 'pending' },
  },
  { key: { customerId: 1, isListed: 1, createdAt: -1, _id: -1 } },
  { key: { storeId: 1, status: 1 } },
  { key: { nextAttemptAt: 1 }, sparse: true },
];
