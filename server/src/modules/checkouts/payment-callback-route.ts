import { timingSafeEqual } from 'node:crypto';

import { idSchema, routes } from '@toile/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { handlePaymentCallback } from './checkout-reconciliation.ts';
import { ApiError, createFieldError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import {
  CALLBACK_SIGNATURE_HEADER,
  CALLBACK_TIMESTAMP_HEADER,
  signPaymentCallback,
} from '../../providers/payment-callback-signature.ts';

const TIMESTAMP_TOLERANCE_MS = 5 * 60 * 1000;

const headersSchema = z.object({
  [CALLBACK_TIMESTAMP_HEADER]: z.string().regex(/^\d+$/),
  [CALLBACK_SIGNATURE_HEADER]: z.hash('sha256'),
});
const bodySchema = z.object({ reference: idSchema });

function isSignatureValid(context: Context, request: FastifyRequest, body: Buffer): boolean {
  const secret = context.settings.paymentCallbackSecret;
  const headers = headersSchema.safeParse(request.headers).data;
  if (secret === null || !headers) return false;

  const timestamp = headers[CALLBACK_TIMESTAMP_HEADER];
  const ageMs = context.clock.getTime().getTime() - Number(timestamp) * 1000;
  return (
    Math.abs(ageMs) <= TIMESTAMP_TOLERANCE_MS &&
    timingSafeEqual(
      Buffer.from(headers[CALLBACK_SIGNATURE_HEADER], 'hex'),
      Buffer.from(signPaymentCallback(secret, timestamp, body), 'hex'),
    )
  );
}

function parseReference(body: Buffer): string {
  try {
    return bodySchema.parse(JSON.parse(body.toString())).reference;
  } catch {
    throw createFieldError('reference', 'Expected a JSON object with a checkout id');
  }
}

/** A plugin of its own, because the signature covers the unparsed bytes of the body. */
export async function registerPaymentCallbackRoute(
  server: FastifyInstance,
  context: Context,
): Promise<void> {
  await server.register(async (callbackServer) => {
    callbackServer.removeAllContentTypeParsers();
    callbackServer.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    callbackServer.post<{ Body: Buffer | undefined }>(
      routes.receivePaymentCallback.path,
      async (request, reply) => {
        const { body = Buffer.alloc(0) } = request;
        if (!isSignatureValid(context, request, body)) {
          const message = `${CALLBACK_SIGNATURE_HEADER} is missing, incorrect or expired`;
          throw new ApiError('invalid_signature', message);
        }
        await handlePaymentCallback(context, parseReference(body));
        return reply.code(204).send();
      },
    );
  });
}
