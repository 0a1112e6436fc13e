import type {
  Canceller,
  Image,
  MeasurementSnapshot,
  OrderStatus,
  ProblemKind,
  ProductSnapshot,
  Role,
  Variant,
} from '@toile/contract';
import type { IndexDescription } from 'mongodb';

import type { IdempotencyFields } from '../../persistence/idempotency.ts';

/** What the customer bought, fixed at checkout. */
export interface OrderSnapshot {
  customerId: string;
  storeId: string;
  /** The store's owner. */
  designerId: string;
  productId: string;
  product: ProductSnapshot;
  variant: Variant | null;
  measurementSetId: string;
  measurementSnapshot: MeasurementSnapshot;
  notes: string;
  address: string;
  requestedDeliveryDate: string | null;
  amountMinor: number;
  feeMinor: number;
  currency: string;
}

export const ERASED_CUSTOMER_DETAILS = {
  measurementSnapshot: { label: '', unit: 'cm', values: {}, customValues: [] },
  notes: '',
  address: '',
} satisfies Partial<OrderSnapshot>;

export interface ProgressUpdateDocument extends IdempotencyFields {
  id: string;
  status: OrderStatus;
  text: string;
  images: Image[];
  createdAt: Date;
}

export interface ProblemReportDocument extends IdempotencyFields {
  id: string;
  kind: ProblemKind;
  text: string;
  images: Image[];
  status: 'open' | 'closed';
  response: { text: string; createdAt: Date } | null;
  escalatedAt: Date | null;
  closedAt: Date | null;
  createdAt: Date;
}

export interface OrderDocument extends OrderSnapshot {
  /** The id of the checkout that paid for it. */
  _id: string;
  paymentRef: string;
  status: OrderStatus;
  statusHistory: { status: OrderStatus; at: Date }[];
  dueDate: string;
  replacedMeasurementSnapshots: (MeasurementSnapshot & { replacedAt: Date })[];
  trackingNote: string;
  progressUpdates: ProgressUpdateDocument[];
  problemReports: ProblemReportDocument[];
  /** Written with `problemReports`: an index cannot cover a query on an array's field. */
  hasOpenReport: boolean;
  completedAt: Date | null;
  receiptConfirmedAt: Date | null;
  earningsReleaseAt: Date | null;
  cancelledBy: Canceller | null;
  refund: { status: 'pending' | 'refunded'; nextAttemptAt?: Date } | null;
  /** The parties who have not opened the order since it last changed. */
  unseenBy: Role[];
  hasDeletedParty?: true;
  createdAt: Date;
}

/** Covers the earnings aggregations, so they read no order document. */
export const EARNINGS_INDEX_KEY = {
  storeId: 1,
  status: 1,
  completedAt: 1,
  earningsReleaseAt: 1,
  amountMinor: 1,
  feeMinor: 1,
  hasOpenReport: 1,
} as const;

export const orderIndexes: IndexDescription[] = [
  { key: { customerId: 1, createdAt: -1, _id: -1 } },
  { key: { customerId: 1, status: 1, createdAt: -1, _id: -1 } },
  { key: { customerId: 1, unseenBy: 1 } },
  { key: { storeId: 1, createdAt: -1, _id: -1 } },
  { key: { storeId: 1, customerId: 1, createdAt: -1, _id: -1 } },
  { key: { storeId: 1, status: 1, dueDate: 1, _id: 1 } },
  { key: { storeId: 1, status: 1, createdAt: -1, _id: -1 } },
  { key: { storeId: 1, unseenBy: 1 } },
  { key: EARNINGS_INDEX_KEY },
  { key: { createdAt: 1 }, partialFilterExpression: { status: 'paid' } },
  { key: { 'refund.nextAttemptAt': 1 }, sparse: true },
];
