import { randomUUID } from 'node:crypto';
import path from 'node:path';

import fastifyMultipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { LIMITS } from '@toile/contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Context } from './context.ts';
import { handleError, handleUnknownRoute } from './http/error-handler.ts';
import { registerJsonParser } from './http/json-parser.ts';
import { createRouter } from './http/router.ts';
import { registerAuthRoutes } from './modules/auth/auth-routes.ts';
import { registerMediaRoutes } from './modules/media/media-routes.ts';
import { registerPostRoutes } from './modules/posts/post-routes.ts';
import { registerProductRoutes } from './modules/products/product-routes.ts';
import { registerStoreRoutes } from './modules/stores/store-routes.ts';
import { registerSystemRoutes } from './modules/system/system-routes.ts';
import { registerUserRoutes } from './modules/users/user-routes.ts';

const BODY_LIMIT_BYTES = 64 * 1024;

/** Builds the API without listening or starting jobs; the entry point does both. */
export async function buildServer(context: Context): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: handleError,
  });
  server.decorateRequest('caller', null);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  registerJsonParser(server);
  await server.register(fastifyMultipart, { limits: { fileSize: LIMITS.uploadBytes, files: 1 } });
  await server.register(fastifyStatic, {
    root: path.resolve(context.settings.mediaDirectory),
    serve: false,
    suppressWarning: true,
  });

  const router = createRouter(server, context);
  registerAuthRoutes(router, context);
  registerMediaRoutes(router, context);
  registerPostRoutes(router, context);
  registerProductRoutes(router, context);
  registerStoreRoutes(router, context);
  registerSystemRoutes(router, context);
  registerUserRoutes(router, context);
  return server;
}
