import { MILLISECONDS_PER_DAY, addDays } from '@toile/contract';

import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { createId } from '../../persistence/ids.ts';

const QUOTAS = {
  codeRequests: { maxCount: 5, windowMs: 60 * 60 * 1000 },
  failedAttempts: { maxCount: 20, windowMs: MILLISECONDS_PER_DAY },
};

/**
 * Atomically records one use in the sliding window of `email`, or throws `rate_limited`. Resolves to
 * a function that removes the use again.
 */
export async function reserveSignInQuota(
  context: Context,
  email: string,
  quotaName: keyof typeof QUOTAS,
): Promise<() => Promise<void>> {
  const { signInQuotas } = context.database;
  const { maxCount, windowMs } = QUOTAS[quotaName];
  const now = context.clock.getTime();
  const entry = { id: createId(), at: now };
  const windowStart = new Date(now.getTime() - windowMs);

  await signInQuotas.updateOne(
    { _id: email },
    { $set: { expiresAt: addDays(now, 1) } },
    { upsert: true },
  );
  // Entries are newest first, so the quota is exhausted if entry number `maxCount` is in the window.
  const { matchedCount } = await signInQuotas.updateOne(
    { _id: email, [`${quotaName}.${maxCount - 1}.at`]: { $not: { $gt: windowStart } } },
    { $push: { [quotaName]: { $each: [entry], $position: 0, $slice: maxCount } } },
  );
  if (matchedCount === 0) {
    const message = `${quotaName} for this email reached ${maxCount} in ${windowMs / 1000} seconds`;
    throw new ApiError('rate_limited', message);
  }

  return async function releaseQuota() {
    await signInQuotas.updateOne({ _id: email }, { $pull: { [quotaName]: { id: entry.id } } });
  };
}
