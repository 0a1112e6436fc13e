import type { ClientDocument } from './client-collection.ts';
import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import type { UserDocument } from '../users/user-collection.ts';

/** Returns a client of `user`'s store. Any other client is `not_found`. */
export async function requireOwnClient(
  context: Context,
  user: UserDocument,
  clientId: string,
): Promise<ClientDocument> {
  const client = await context.database.clients.findOne({ _id: clientId });
  if (!client || client.storeId !== user.storeId) throw createNotFoundError('Client', clientId);
  return client;
}
