import { type ErrorText, describeError } from '../../api/error-text';
import { hasErrorCode } from '../../api/request-error';

export const UNKNOWN_RESULT_TEXT: ErrorText = {
  title: "We don't know yet if you've paid",
  description:
    "We got no answer to your payment. Try again to finish this order: you can't be charged twice.",
};

/** Whether the customer must look at the order again, since paying again as it is cannot succeed. */
export function isOrderOutdated(error: unknown): boolean {
  return hasErrorCode(error, 'measurements_missing', 'validation_failed', 'not_found');
}

export function describePaymentError(error: unknown): ErrorText {
  if (hasErrorCode(error, 'idempotency_key_reused')) {
    return {
      title: 'Your earlier payment reached us first',
      description: "This one wasn't taken. Try again to finish your order.",
    };
  }
  if (!isOrderOutdated(error)) return describeError(error);
  return {
    title: 'This piece or your measurements changed',
    description: "You haven't been charged. Check your order and try again.",
  };
}
