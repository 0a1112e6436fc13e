import { randomUUID } from 'node:crypto';
import path from 'node:path';

import fastifyHelmet from '@fastify/helmet';
import fastifyMultipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { LIMITS } from '@toile/contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Context } from './context.ts';
import { handleError, handleUnknownRoute } from './http/error-handler.ts';
import { registerJsonParser } from './http/json-parser.ts';
import { registerRateLimits } from './http/rate-limits.ts';
import { createRouter } from './http/router.ts';
import { registerAccountDeletionRoutes } from './modules/account-deletion/account-deletion-routes.ts';
import { registerAuthRoutes } from './modules/auth/auth-routes.ts';
import { registerChatRoutes } from './modules/chat/chat-routes.ts';
import { registerCheckoutRoutes } from './modules/checkouts/checkout-routes.ts';
import { registerPaymentCallbackRoute } from './modules/checkouts/payment-callback-route.ts';
import { registerClientRoutes } from './modules/clients/client-routes.ts';
import { registerEarningsRoutes } from './modules/earnings/earnings-routes.ts';
import { registerEventRoutes } from './modules/events/event-routes.ts';
import { registerMeasurementSetRoutes } from './modules/measurement-sets/measurement-set-routes.ts';
import { registerMediaRoutes } from './modules/media/media-routes.ts';
import { registerNotificationRoutes } from './modules/notifications/notification-routes.ts';
import { registerOrderRoutes } from './modules/orders/order-routes.ts';
import { registerPostRoutes } from './modules/posts/post-routes.ts';
import { registerProductRoutes } from './modules/products/product-routes.ts';
import { registerReviewRoutes } from './modules/reviews/review-routes.ts';
import { registerSavedItemRoutes } from './modules/saved-items/saved-item-routes.ts';
import { registerSearchRoutes } from './modules/search/search-routes.ts';
import { registerStoreRoutes } from './modules/stores/store-routes.ts';
import { registerSystemRoutes } from './modules/system/system-routes.ts';
import { registerTicketRoutes } from './modules/tickets/ticket-routes.ts';
import { registerUserRoutes } from './modules/users/user-routes.ts';
import { registerWishlistRoutes } from './modules/wishlists/wishlist-routes.ts';
import { registerWithdrawalRoutes } from './modules/withdrawals/withdrawal-routes.ts';

const BODY_LIMIT_BYTES = 64 * 1024;
/** The time to receive a whole request, which may be a photo on a slow connection. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Builds the API without listening or starting jobs; the entry point does both. */
export async function buildServer(context: Context): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.settings.trustedProxies,
    // The database stays open during shutdown, so a request on an open connection can be served.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  server.decorateRequest('caller', null);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  registerJsonParser(server);
  server.addHook('onRequest', async (request, reply) => {
    reply.header('x-request-id', request.id);
    // Otherwise iOS keeps responses in its URL cache after sign-out. Media sets its own value.
    reply.header('cache-control', 'no-store');
  });
  await server.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
  });
  await server.register(fastifyMultipart, { limits: { fileSize: LIMITS.uploadBytes, files: 1 } });
  await server.register(fastifyStatic, {
    root: path.resolve(context.settings.mediaDirectory),
    serve: false,
    suppressWarning: true,
  });

  // First, so that the WebSocket plugin's hooks also run for an upgrade that a rate limit refuses.
  await registerEventRoutes(server, context);
  const getRateLimitHooks = await registerRateLimits(server, context.settings.rateLimits);
  const router = createRouter(server, context, getRateLimitHooks);
  registerAccountDeletionRoutes(router, context);
  registerAuthRoutes(router, context);
  registerChatRoutes(router, context);
  registerCheckoutRoutes(router, context);
  registerClientRoutes(router, context);
  registerEarningsRoutes(router, context);
  registerMeasurementSetRoutes(router, context);
  registerMediaRoutes(router, context);
  registerNotificationRoutes(router, context);
  registerOrderRoutes(router, context);
  registerPostRoutes(router, context);
  registerProductRoutes(router, context);
  registerReviewRoutes(router, context);
  registerSavedItemRoutes(router, context);
  registerSearchRoutes(router, context);
  registerStoreRoutes(router, context);
  registerSystemRoutes(router, context);
  registerTicketRoutes(router, context);
  registerUserRoutes(router, context);
  registerWishlistRoutes(router, context);
  registerWithdrawalRoutes(router, context);
  await registerPaymentCallbackRoute(server, context);
  return server;
}
