import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

import { ApiError } from './api-error.ts';

/** The route's pattern, because a URL's query string can hold personal data. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/**
 * Omits the message and properties of another library's error: MongoDB quotes key values there,
 * SMTP servers quote recipients, and a payment adapter may quote its request.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, codeName, responseCode, statusCode } = error as Error & Record<string, unknown>;
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    message: error instanceof ApiError ? error.message : undefined,
    code,
    codeName,
    responseCode,
    statusCode,
    stack: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines, to standard output by default. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
