import { z } from 'zod';

/** Every error code that the API returns, with its HTTP status. */
export const ERROR_STATUS_CODES = {
  validation_failed: 400,
  invalid_code: 400,
  unauthenticated: 401,
  invalid_signature: 401,
  payment_declined: 402,
  account_suspended: 403,
  completed_order_required: 403,
  own_store_forbidden: 403,
  store_required: 403,
  user_blocked: 403,
  not_found: 404,
  account_deletion_blocked: 409,
  checkout_pending: 409,
  client_has_orders: 409,
  correction_period_ended: 409,
  currency_locked: 409,
  duplicate_store_name: 409,
  idempotency_key_reused: 409,
  invalid_transition: 409,
  limit_exceeded: 409,
  price_changed: 409,
  problem_report_not_allowed: 409,
  problem_report_open: 409,
  store_exists: 409,
  withdrawal_pending: 409,
  payload_too_large: 413,
  unsupported_image: 415,
  insufficient_balance: 422,
  measurements_missing: 422,
  payout_account_invalid: 422,
  payout_account_required: 422,
  withdrawal_below_minimum: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  payments_unavailable: 503,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
    /** Technical text for developers. The app shows its own text for `code`. */
    message: z.string(),
    /** For `validation_failed`: a message for each invalid field, by dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
