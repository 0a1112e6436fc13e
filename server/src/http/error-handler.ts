import { ERROR_STATUS_CODES, type ErrorResponse } from '@toile/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { MongoNetworkError, MongoServerSelectionError } from 'mongodb';

import { ApiError } from '../api-error.ts';

function toApiError(error: FastifyError | Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof MongoNetworkError || error instanceof MongoServerSelectionError) {
    return new ApiError('service_unavailable', 'The database is unreachable');
  }
  const statusCode = ('statusCode' in error && error.statusCode) || 500;
  if (statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (statusCode === 429) return new ApiError('rate_limited', error.message);
  if (statusCode < 500) return new ApiError('validation_failed', error.message, {});
  return new ApiError('internal_error', 'The request failed unexpectedly');
}

export function handleError(
  error: FastifyError | Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, fields } = toApiError(error);
  const statusCode = ERROR_STATUS_CODES[code];
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  const response: ErrorResponse = { error: { code, message, fields } };
  reply.code(statusCode).header('cache-control', 'no-store').send(response);
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): void {
  const error = new ApiError('not_found', `No resource matches this ${request.method} request`);
  handleError(error, request, reply);
}
