import {
  type Client,
  type ClientFields,
  type ClientListQuery,
  LIMITS,
  type Page,
} from '@toile/contract';

import type { ClientDocument } from './client-collection.ts';
import { requireOwnClient } from './client-lookup.ts';
import { loadClientPresenter } from './client-presenter.ts';
import { createClientNameFields } from './purchase-client.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { assertBelowLimit } from '../../persistence/document-limit.ts';
import { createOnce } from '../../persistence/idempotency.ts';
import { createId } from '../../persistence/ids.ts';
import { NEWEST_FIRST, type PageOrder, findPage } from '../../persistence/pagination.ts';
import { createSearchFilter } from '../../persistence/search-tokens.ts';
import { deleteClientMeasurementSets } from '../measurement-sets/measurement-set-service.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { requireStoreId } from '../users/user-service.ts';

const PAGE_ORDERS: Record<ClientListQuery['sort'], PageOrder> = {
  newest: NEWEST_FIRST,
  name: { field: 'sortName', direction: 1 },
};

export async function getClient(
  context: Context,
  user: UserDocument,
  clientId: string,
): Promise<Client> {
  const client = await requireOwnClient(context, user, clientId);
  const presentClient = await loadClientPresenter(context, user, [client]);
  return presentClient(client);
}

export async function listClients(
  context: Context,
  user: UserDocument,
  { query, sort, cursor }: ClientListQuery,
): Promise<Page<Client>> {
  const { items, nextCursor } = await findPage(
    context.database.clients,
    { storeId: requireStoreId(user), ...createSearchFilter(query) },
    { cursor, order: PAGE_ORDERS[sort] },
  );
  return { items: items.map(await loadClientPresenter(context, user, items)), nextCursor };
}

export async function createClient(
  context: Context,
  user: UserDocument,
  input: ClientFields,
  idempotencyKey?: string,
): Promise<Client> {
  const { clients } = context.database;
  const { name, notes = '', phone = '' } = input;
  const storeId = requireStoreId(user);

  const request = { userId: user._id, idempotencyKey, input };
  const client = await createOnce(clients, request, async (idempotencyFields) => {
    await assertBelowLimit(clients, { storeId }, LIMITS.storeClientCount);
    const document: ClientDocument = {
      _id: createId(),
      storeId,
      ...createClientNameFields(name),
      notes,
      phone,
      source: 'added',
      createdAt: context.clock.getTime(),
      ...idempotencyFields,
    };
    await clients.insertOne(document);
    return document;
  });
  return getClient(context, user, client._id);
}

export async function updateClient(
  context: Context,
  user: UserDocument,
  clientId: string,
  { name, ...changes }: Partial<ClientFields>,
): Promise<Client> {
  await requireOwnClient(context, user, clientId);
  await context.database.clients.updateOne(
    { _id: clientId },
    { $set: { ...changes, ...(name && createClientNameFields(name)) } },
  );
  return getClient(context, user, clientId);
}

export async function deleteClient(
  context: Context,
  user: UserDocument,
  clientId: string,
): Promise<void> {
  const client = await requireOwnClient(context, user, clientId);
  if (client.source === 'purchase') {
    throw new ApiError('client_has_orders', `Client ${clientId} was created by an order`);
  }
  // Sets first: after a crash between the two writes, the client is still listed for a retry.
  await deleteClientMeasurementSets(context, user._id, clientId);
  await context.database.clients.deleteOne({ _id: clientId });
}
