import { RequestError, type RequestErrorCode } from './request-error';

export interface ErrorText {
  title: string;
  description: string;
}

export const OFFLINE_TITLE = "You're offline";

const UNEXPECTED_ERROR: ErrorText = {
  title: 'Something went wrong',
  description: 'The problem is on our side.',
};

/** Each code's title and description, in the user's words. */
const ERROR_TEXTS: Partial<Record<RequestErrorCode, [string, string]>> = {
  network_error: ["Couldn't connect", 'Check your connection and try again.'],
  timeout: ['This is taking too long', 'Your connection may be slow. Try again.'],
  service_unavailable: ['Toile is unavailable', 'Please try again in a moment.'],
  rate_limited: ['Too many attempts', 'Wait a little, then try again.'],
  validation_failed: ["That couldn't be saved", 'Check the details and try again.'],
  not_found: ['No longer available', 'It may have been removed.'],
  limit_exceeded: ["You've reached the limit", 'Remove one you no longer need, then try again.'],
  idempotency_key_reused: [
    'Your earlier attempt went through',
    'It was saved before your last changes. Go back to see it.',
  ],
  invalid_code: ["That code didn't work", 'Check it, or ask for a new one.'],
  account_suspended: ['This account is suspended', 'Contact support if you think this is wrong.'],
  account_deletion_blocked: ["Your account can't be deleted yet", 'Something is still open.'],
  payload_too_large: ['That photo is too large', 'Choose a smaller one.'],
  unsupported_image: ["That photo can't be used", 'Choose a different one.'],
  storage_full: ["Photos can't be saved right now", 'Please try again later.'],
  duplicate_store_name: ['Name already used', 'Choose another name for your store.'],
  store_exists: ['You already have a store', 'Go back and switch to designer.'],
  currency_locked: ["The currency can't change", 'It is fixed once a store has a product.'],
  own_store_forbidden: [
    'This is your own store',
    "You can't order from it, review it or chat with it.",
  ],
  payment_declined: ['Payment was declined', "You haven't been charged. Try another card."],
  payments_unavailable: ['Payments are unavailable', 'No money has moved. Please try again later.'],
  price_changed: ['The price has changed', "You haven't been charged. Check the new total."],
  checkout_pending: ['Confirming payment', 'Your earlier payment for this piece is in Projects.'],
  measurements_missing: ['Some measurements are missing', 'Add the ones that this piece needs.'],
  invalid_transition: ['This project has moved on', 'Its status changed while you were looking.'],
  correction_period_ended: ['Work has already started', 'Message the designer about the change.'],
  problem_report_open: ['A problem report is open', 'The customer has to close it first.'],
  problem_report_not_allowed: ["This can't be reported now", 'Submit a ticket and we will help.'],
  completed_order_required: [
    'Reviews follow an order',
    'You can review once a project is complete.',
  ],
  insufficient_balance: ['Exceeds available balance', 'Enter a smaller amount.'],
  withdrawal_below_minimum: ['Below the minimum', 'Enter a larger amount.'],
  withdrawal_pending: ['A withdrawal is in progress', 'You can request another once it is paid.'],
  payout_account_required: ['Add your payout details', 'We need to know where to send the money.'],
  payout_account_invalid: ["That account wasn't accepted", 'Check the name and the number.'],
  client_has_orders: ["This client can't be deleted", 'They have ordered from you.'],
  user_blocked: ["This message can't be sent", 'This conversation is blocked.'],
};

export function describeError(error: unknown): ErrorText {
  const text = error instanceof RequestError ? ERROR_TEXTS[error.code] : undefined;
  return text ? { title: text[0], description: text[1] } : UNEXPECTED_ERROR;
}
