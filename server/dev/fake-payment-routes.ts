import type { FastifyInstance } from 'fastify';

import type { DevContext } from './dev-context.ts';

export function registerFakePaymentRoutes(
  _devServer: FastifyInstance,
  _context: DevContext,
): void {}
