import { ACTIVE_ORDER_STATUSES, type Client, type OrderStatus } from '@toile/contract';

import type { ClientDocument } from './client-collection.ts';
import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import { indexById } from '../../persistence/ids.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { loadUserSummaries } from '../users/user-presenter.ts';
import { requireStoreId } from '../users/user-service.ts';

/** For each customer, the statuses of their orders at the store, newest first. */
function findOrderStatuses(
  context: Context,
  storeId: string,
  customerIds: string[],
): Promise<{ _id: string; statuses: OrderStatus[] }[]> {
  return context.database.orders
    .aggregate<{ _id: string; statuses: OrderStatus[] }>(
      [
        { $match: { storeId, customerId: { $in: customerIds } } },
        { $sort: { customerId: 1, createdAt: -1, _id: -1 } },
        { $group: { _id: '$customerId', statuses: { $push: '$status' } } },
      ],
      GROUP_OPTIONS,
    )
    .toArray();
}

function findLastMeasuredTimes(
  context: Context,
  authorId: string,
  clientIds: string[],
): Promise<{ _id: string; updatedAt: Date }[]> {
  return context.database.measurementSets
    .aggregate<{ _id: string; updatedAt: Date }>(
      [
        { $match: { authorId, clientId: { $in: clientIds } } },
        { $group: { _id: '$clientId', updatedAt: { $max: '$updatedAt' } } },
      ],
      GROUP_OPTIONS,
    )
    .toArray();
}

/** Reads the related data of `clients` in three queries and returns their presenter. */
export async function loadClientPresenter(
  context: Context,
  designer: UserDocument,
  clients: ClientDocument[],
): Promise<(client: ClientDocument) => Client> {
  const clientIds = clients.map(({ _id }) => _id);
  const userIds = clients.flatMap(({ userId }) => userId ?? []);
  const [getUserSummary, ordersByUserId, lastSetsByClientId] = await Promise.all([
    loadUserSummaries(context, userIds),
    findOrderStatuses(context, requireStoreId(designer), userIds).then(indexById),
    findLastMeasuredTimes(context, designer._id, clientIds).then(indexById),
  ]);

  return (client) => {
    const { userId = null } = client;
    const statuses = userId === null ? [] : (ordersByUserId.get(userId)?.statuses ?? []);
    return {
      ...client,
      id: client._id,
      userId,
      avatarUrl: userId && getUserSummary(userId).avatarUrl,
      orderCount: statuses.length,
      activeOrderStatus: statuses.find((status) => ACTIVE_ORDER_STATUSES.includes(status)) ?? null,
      lastMeasuredAt: lastSetsByClientId.get(client._id)?.updatedAt.toISOString() ?? null,
      createdAt: client.createdAt.toISOString(),
    };
  };
}
