import type { FastifyInstance } from 'fastify';

import type { Context } from '../../context.ts';

export async function registerPaymentCallbackRoute(
  _server: FastifyInstance,
  _context: Context,
): Promise<void> {}
