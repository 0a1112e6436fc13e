import type { IndexDescription } from 'mongodb';

import type { OrderSnapshot } from '../orders/order-collection.ts';

export interface CheckoutDocument extends OrderSnapshot {
  /** Also the payment's reference at the provider, and the id of the resulting order. */
  _id: string;
  idempotencyKey: string;
  status: 'pending' | 'approved' | 'declined';
  createdAt: Date;
}

export const checkoutIndexes: IndexDescription[] = [
  { key: { customerId: 1, idempotencyKey: 1 }, unique: true },
  {
    key: { customerId: 1, productId: 1 },
    unique: true,
    partialFilterExpression: { status: 'pending' },
  },
];
