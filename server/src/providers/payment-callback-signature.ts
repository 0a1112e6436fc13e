import { createHmac } from 'node:crypto';

export const CALLBACK_TIMESTAMP_HEADER = 'toile-timestamp';
export const CALLBACK_SIGNATURE_HEADER = 'toile-signature';

/** The hexadecimal HMAC-SHA256 of `<timestamp>.<body>`; `timestamp` is in Unix seconds. */
export function signPaymentCallback(
  secret: string,
  timestamp: string,
  body: Buffer | string,
): string {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(body).digest('hex');
}
