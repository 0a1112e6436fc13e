import fastifyRateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import { type Route, routes } from '@toile/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error.ts';

/** Requests per minute. Each process counts separately. */
export interface RateLimits {
  /** Null disables the limits per address. */
  perAddress: { requests: number; signIns: number } | null;
  perAccount: { uploads: number; checkouts: number; messages: number; writes: number };
}

type RequestHook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Returns the hooks of a route, which must run after authentication. */
export type GetRateLimitHooks = (route: Route) => RequestHook[];

const SIGN_IN_ROUTES: Route[] = [routes.requestSignInCode, routes.createSession];

function createHook(server: FastifyInstance, name: string, options: RateLimitOptions): RequestHook {
  const limiterOptions: RateLimitOptions = { timeWindow: 60_000, cache: 100_000, ...options };
  const countRequest = server.createRateLimit(limiterOptions);
  return async (request, reply) => {
    const result = await countRequest(request);
    if (result.isAllowed || !result.isExceeded) return;
    reply.header('retry-after', result.ttlInSeconds);
    throw new ApiError('rate_limited', `${name} exceeded the limit of ${result.max} a minute`);
  };
}

export async function registerRateLimits(
  server: FastifyInstance,
  { perAddress, perAccount }: RateLimits,
): Promise<GetRateLimitHooks> {
  await server.register(fastifyRateLimit, { global: false });

  function createAccountHook(name: keyof typeof perAccount): RequestHook {
    return createHook(server, `${name} per account`, {
      max: perAccount[name],
      keyGenerator: (request) => String(request.caller?.user._id),
    });
  }
  const writeHook = createAccountHook('writes');
  const accountHooks = new Map<Route, RequestHook>([
    [routes.uploadImage, createAccountHook('uploads')],
    [routes.placeOrder, createAccountHook('checkouts')],
    [routes.sendMessage, createAccountHook('messages')],
  ]);

  const signInHooks: RequestHook[] = [];
  if (perAddress) {
    const { requests, signIns } = perAddress;
    server.addHook('onRequest', createHook(server, 'requests per address', { max: requests }));
    signInHooks.push(createHook(server, 'sign-ins per address', { max: signIns }));
  }

  return (route) => {
    if (SIGN_IN_ROUTES.includes(route)) return signInHooks;
    if (route.isPublic || route.method === 'GET') return [];
    return [accountHooks.get(route) ?? writeHook];
  };
}
