import type { Collection, Document, Filter, UpdateFilter, WithId } from 'mongodb';

import type { Context } from '../context.ts';
import { ignoreProviderFailure } from '../providers/require-payment-provider.ts';

/** Also the retry delay. It exceeds the two provider timeouts that one attempt can take. */
const LEASE_DURATION_MS = 10_000;
/** Bounds the concurrent provider calls of one run, and the time that a shutdown waits for it. */
export const JOB_BATCH_SIZE = 100;

/**
 * Leases each document whose date at `dueFieldPath` has passed by moving that date, and calls
 * `processDocument`, which must be idempotent and unset the date once no work remains.
 */
export async function processDueDocuments<Schema extends Document>(
  context: Context,
  collection: Collection<Schema>,
  dueFieldPath: string,
  processDocument: (context: Context, document: WithId<Schema>) => Promise<void>,
): Promise<void> {
  const attempts: Promise<unknown>[] = [];
  const startTime = context.clock.getTime();
  while (attempts.length < JOB_BATCH_SIZE) {
    const leaseEnd = new Date(context.clock.getTime().getTime() + LEASE_DURATION_MS);
    const document = await collection.findOneAndUpdate(
      { [dueFieldPath]: { $lte: startTime } } as Filter<Schema>,
      { $set: { [dueFieldPath]: leaseEnd } } as UpdateFilter<Schema>,
      { sort: { [dueFieldPath]: 1 } },
    );
    if (!document) break;
    const attempt = processDocument(context, document)
      .catch(ignoreProviderFailure)
      .catch((error: unknown) => {
        const fields = { err: error, stepName: processDocument.name, documentId: document._id };
        context.logger.error(fields, 'Job attempt failed');
      });
    attempts.push(attempt);
  }
  await Promise.all(attempts);
}
