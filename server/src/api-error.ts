import type { ErrorCode } from '@toile/contract';

/** An expected failure. The error handler sends it with the HTTP status of its `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;

  constructor(code: ErrorCode, message: string, fields?: Record<string, string>) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} was not found`);
}

/** A `validation_failed` error for a rule that a schema cannot check. */
export function createFieldError(fieldName: string, message: string): ApiError {
  return new ApiError('validation_failed', `${fieldName}: ${message}`, { [fieldName]: message });
}
