import { orderFieldsSchema } from '@toile/contract';
import { z } from 'zod';

import type { KeyValueStorage } from '../../services/device-services';

const paymentAttemptSchema = z.object({
  idempotencyKey: z.string(),
  /** Prefills the order sheet. The key outlives fields that a later release cannot parse. */
  fields: orderFieldsSchema.optional().catch(undefined),
});
const paymentAttemptsSchema = z.record(z.string(), paymentAttemptSchema);

/** An order request whose result the customer has not seen. It never holds the card. */
export type PaymentAttempt = z.infer<typeof paymentAttemptSchema>;
/** By product id. */
export type PaymentAttempts = Partial<Record<string, PaymentAttempt>>;

/** Separate from the query cache, which is written late and is discarded by an update or a crash. */
export function getPaymentAttemptsStorageKey(userId: string): string {
  return `payment-attempts.${userId}`;
}

export async function readPaymentAttempts(
  storage: KeyValueStorage,
  userId: string,
): Promise<PaymentAttempts> {
  const json = await storage.getItem(getPaymentAttemptsStorageKey(userId));
  return json === null ? {} : paymentAttemptsSchema.parse(JSON.parse(json));
}
