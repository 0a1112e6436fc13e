import type { ErrorCode } from '@toile/contract';

/** The API's error codes, plus the two ways in which a request gets no answer. */
export type RequestErrorCode = ErrorCode | 'network_error' | 'timeout';

export class RequestError extends Error {
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Whether the server may have applied the write although the request failed. */
export function isOutcomeUnknown(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout', 'internal_error', 'service_unavailable');
}
