import { routes } from '@toile/contract';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { z } from 'zod';

import type { DevContext } from './dev-context.ts';
import { LATE_RESULT_DELAY_MS } from './fake-payment-provider.ts';
import { parseInput } from '../src/http/validation.ts';
import {
  CALLBACK_SIGNATURE_HEADER,
  CALLBACK_TIMESTAMP_HEADER,
  signPaymentCallback,
} from '../src/providers/payment-callback-signature.ts';

const availabilitySchema = z.object({ isAvailable: z.boolean() });

export function createCallbackRequest(
  secret: string,
  reference: string,
  time: Date,
): InjectOptions {
  const body = JSON.stringify({ reference });
  const timestamp = String(Math.floor(time.getTime() / 1000));
  return {
    method: 'POST',
    url: routes.receivePaymentCallback.path,
    headers: {
      'content-type': 'application/json',
      [CALLBACK_TIMESTAMP_HEADER]: timestamp,
      [CALLBACK_SIGNATURE_HEADER]: signPaymentCallback(secret, timestamp, body),
    },
    body,
  };
}

/** Best effort, as a real processor's callback is: it is lost if this process stops first. */
function scheduleCallback(server: FastifyInstance, context: DevContext, reference: string): void {
  const secret = context.settings.paymentCallbackSecret;
  if (secret === null) return;
  setTimeout(() => {
    server
      .inject(createCallbackRequest(secret, reference, context.clock.getTime()))
      .catch((error: unknown) => context.logger.warn({ err: error }, 'Payment callback failed'));
  }, LATE_RESULT_DELAY_MS).unref();
}

export function registerFakePaymentRoutes(devServer: FastifyInstance, context: DevContext): void {
  const { paymentProvider } = context;
  paymentProvider.events.on('pending', (reference) =>
    scheduleCallback(devServer, context, reference),
  );

  devServer.get('/payments', async () => ({ items: await paymentProvider.listPayments() }));
  devServer.get('/payouts', async () => ({ items: await paymentProvider.listPayouts() }));
  devServer.put('/payment-provider', async (request, reply) => {
    const { isAvailable } = parseInput(availabilitySchema, request.body, 'body');
    await paymentProvider.setAvailability(isAvailable);
    return reply.code(204).send();
  });
}
