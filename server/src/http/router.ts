import type { ParsedRouteInput, Route, RouteResponse } from '@toile/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../api-error.ts';
import type { Context } from '../context.ts';
import { authenticateRequest } from './authentication.ts';
import type { GetRateLimitHooks } from './rate-limits.ts';
import { parseInput } from './validation.ts';
import type { Caller } from '../modules/auth/session-service.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on a public route. */
    caller: Caller | null;
  }
}

type HandlerInput<R extends Route> = ParsedRouteInput<R> &
  (R extends { isPublic: true } ? unknown : Caller) & {
    idempotencyKey: R extends { idempotencyKey: 'required' } ? string : string | undefined;
    request: FastifyRequest;
    reply: FastifyReply;
  };

type Handler<R extends Route> = (
  input: HandlerInput<R>,
) => RouteResponse<R> | Promise<RouteResponse<R>>;

export interface Router {
  /**
   * Authenticates the caller unless the route is public, validates the input, and removes from the
   * handler's result every field that the route's response schema does not name.
   */
  addRoute<R extends Route>(route: R, handler: Handler<R>): void;
}

const IDEMPOTENCY_KEY_SCHEMAS = { required: z.guid(), optional: z.guid().optional() };

function parseRequest(route: Route, request: FastifyRequest): object {
  const params = route.params?.safeParse(request.params);
  if (params?.success === false) {
    throw new ApiError('not_found', `The path parameters of ${route.path} are malformed`);
  }
  const idempotencyKeySchema =
    route.idempotencyKey && IDEMPOTENCY_KEY_SCHEMAS[route.idempotencyKey];
  return {
    params: params?.data,
    query: route.query && parseInput(route.query, request.query, 'query'),
    body: route.body && parseInput(route.body, request.body, 'body'),
    idempotencyKey:
      idempotencyKeySchema &&
      parseInput(idempotencyKeySchema, request.headers['idempotency-key'], 'Idempotency-Key'),
  };
}

export function createRouter(
  server: FastifyInstance,
  context: Context,
  getRateLimitHooks: GetRateLimitHooks,
): Router {
  async function setCaller(request: FastifyRequest): Promise<void> {
    request.caller = await authenticateRequest(context, request);
  }

  return {
    addRoute<R extends Route>(route: R, handler: Handler<R>) {
      server.route({
        method: route.method,
        url: route.path,
        // onRequest runs before the body is read, so an anonymous upload is refused at once.
        onRequest: [...(route.isPublic ? [] : [setCaller]), ...getRateLimitHooks(route)],
        async handler(request, reply) {
          const input = { ...parseRequest(route, request), ...request.caller, request, reply };
          const result = await handler(input as HandlerInput<R>);
          if (reply.sent) return reply;
          if (!route.response) return reply.code(204).send();
          return route.response.parse(result);
        },
      });
    },
  };
}
