import fastifyCors from '@fastify/cors';
import { emailSchema } from '@toile/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { DevContext } from './dev-context.ts';
import { registerFakePaymentRoutes } from './fake-payment-routes.ts';
import { ApiError, createNotFoundError } from '../src/api-error.ts';
import { buildServer } from '../src/build-server.ts';
import { parseInput } from '../src/http/validation.ts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
/** The browser preview is served from another local port. */
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The production API, plus CORS for the browser preview and the loopback-only `/dev` routes. */
export async function buildDevServer(context: DevContext): Promise<FastifyInstance> {
  const server = await buildServer(context);
  await server.register(fastifyCors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  // Helmet's `same-origin` would stop the preview from displaying images.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });

  await server.register(
    async (devServer) => {
      devServer.addHook('onRequest', async (request) => {
        if (LOOPBACK_ADDRESSES.includes(request.ip)) return;
        throw new ApiError('not_found', '/dev routes answer loopback callers only');
      });
      devServer.get('/sign-in-code', async (request) => {
        const { email } = parseInput(z.object({ email: emailSchema }), request.query, 'query');
        const code = context.mailSender.getLatestCode(email);
        if (!code) throw createNotFoundError('A sign-in code for', email);
        return { code };
      });
      registerFakePaymentRoutes(devServer, context);
    },
    { prefix: '/dev' },
  );
  return server;
}
