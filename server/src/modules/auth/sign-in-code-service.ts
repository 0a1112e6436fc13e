import { createHmac, randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@toile/contract';

import { reserveSignInQuota } from './sign-in-quota.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(context: Context, email: string, code: string): string {
  return createHmac('sha256', context.settings.signInCodeSecret)
    .update(`${email}:${code}`)
    .digest('hex');
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is incorrect, expired or already used');
}

/** Mails a new code, which replaces any earlier one. */
export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const releaseQuota = await reserveSignInQuota(context, email, 'codeRequests');
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await context.mailSender.sendSignInCode(email, code);
  } catch (error) {
    context.logger.error({ err: error }, 'sendSignInCode failed');
    await releaseQuota();
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message');
  }

  // Stored after sending, so that a failed resend leaves the delivered code valid.
  const expiresAt = new Date(context.clock.getTime().getTime() + CODE_LIFETIME_MS);
  await context.database.signInCodes.replaceOne(
    { _id: email },
    { codeHash: hashCode(context, email, code), attemptCount: 0, expiresAt },
    { upsert: true },
  );
}

/** Deletes the code if it is correct, and otherwise throws. */
export async function consumeSignInCode(
  context: Context,
  email: string,
  code: string,
): Promise<void> {
  const { signInCodes } = context.database;
  // Both limits count the attempt before the comparison, so parallel guesses cannot exceed them.
  const { matchedCount } = await signInCodes.updateOne(
    {
      _id: email,
      attemptCount: { $lt: MAX_ATTEMPT_COUNT },
      expiresAt: { $gt: context.clock.getTime() },
    },
    { $inc: { attemptCount: 1 } },
  );
  if (matchedCount === 0) throw createInvalidCodeError();
  const releaseQuota = await reserveSignInQuota(context, email, 'failedAttempts');

  const codeHash = hashCode(context, email, code);
  const { deletedCount } = await signInCodes.deleteOne({ _id: email, codeHash });
  if (deletedCount === 0) throw createInvalidCodeError();
  await releaseQuota();
}
