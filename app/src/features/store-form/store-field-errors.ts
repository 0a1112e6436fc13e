import type { FieldPath, UseFormSetError } from 'react-hook-form';

import type { StoreFormValues } from './store-form-schema';
import { describeError } from '../../api/error-text';
import { RequestError, type RequestErrorCode } from '../../api/request-error';

const FIELD_NAMES: Partial<Record<RequestErrorCode, FieldPath<StoreFormValues>>> = {
  duplicate_store_name: 'name',
  payout_account_invalid: 'payoutAccount.accountNumber',
};

function findFieldName(error: unknown): FieldPath<StoreFormValues> | undefined {
  return error instanceof RequestError ? FIELD_NAMES[error.code] : undefined;
}

/** Shows a server error under the field that caused it, if there is one, and focuses that field. */
export function showFieldError(error: unknown, setError: UseFormSetError<StoreFormValues>): void {
  const fieldName = findFieldName(error);
  if (!fieldName) return;
  setError(fieldName, { message: describeError(error).title }, { shouldFocus: true });
}

/** The error for the submit button: one that `showFieldError` does not show. */
export function getSubmitError(error: unknown): unknown {
  return findFieldName(error) ? undefined : error;
}
