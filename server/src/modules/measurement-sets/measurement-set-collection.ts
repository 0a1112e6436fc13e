import type { MeasurementSnapshot } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

import { type IdempotencyFields, idempotencyIndex } from '../../persistence/idempotency.ts';

export interface MeasurementSetDocument extends MeasurementSnapshot, IdempotencyFields {
  _id: string;
  /** The only user who can read the set: the customer, or the designer who took it. */
  authorId: string;
  /** Null for a customer's own set. */
  clientId: string | null;
  createdAt: Date;
  updatedAt: Date;
}

export const measurementSetIndexes: IndexDescription[] = [
  { key: { authorId: 1, clientId: 1, createdAt: -1, _id: -1 } },
  idempotencyIndex,
];
