import type { FastifyRequest } from 'fastify';

import { ApiError } from '../api-error.ts';
import type { Context } from '../context.ts';
import { type Caller, findCaller } from '../modules/auth/session-service.ts';

export async function authenticateRequest(
  context: Context,
  request: FastifyRequest,
): Promise<Caller> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = token && (await findCaller(context, token));
  if (!caller) throw new ApiError('unauthenticated', 'Authorization has no valid bearer token');
  return caller;
}
