import type { ClientDocument } from './client-collection.ts';
import type { Context } from '../../context.ts';
import { createId } from '../../persistence/ids.ts';
import { createSearchTokens, foldText } from '../../persistence/search-tokens.ts';

export function createClientNameFields(
  name: string,
): Pick<ClientDocument, 'name' | 'sortName' | 'searchTokens'> {
  return { name, sortName: foldText(name), searchTokens: createSearchTokens(name) };
}

/** Creates the store's client for a purchasing user, unless one links that user already. */
export async function upsertPurchaseClient(
  context: Context,
  { storeId, userId, name }: { storeId: string; userId: string; name: string },
): Promise<void> {
  await context.database.clients.updateOne(
    { userId, storeId },
    {
      $setOnInsert: {
        _id: createId(),
        ...createClientNameFields(name),
        notes: '',
        phone: '',
        source: 'purchase',
        createdAt: context.clock.getTime(),
      },
    },
    { upsert: true },
  );
}
