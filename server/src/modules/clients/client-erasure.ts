import { createClientNameFields } from './purchase-client.ts';
import type { Context } from '../../context.ts';
import { deleteClientMeasurementSets } from '../measurement-sets/measurement-set-service.ts';
import { loadStoreSummaries } from '../stores/store-presenter.ts';
import { DELETED_USER_NAME } from '../users/user-presenter.ts';

const ERASED_CLIENT_DETAILS = {
  ...createClientNameFields(DELETED_USER_NAME),
  notes: '',
  phone: '',
};

/** Erases what each store recorded about the user, including the measurements that it took. */
export async function eraseLinkedClients(context: Context, userId: string): Promise<void> {
  const { clients } = context.database;
  const linkedClients = await clients.find({ userId }).toArray();
  const storeIds = linkedClients.map(({ storeId }) => storeId);
  const getStoreSummary = await loadStoreSummaries(context, storeIds);
  for (const { _id, storeId } of linkedClients) {
    await deleteClientMeasurementSets(context, getStoreSummary(storeId).ownerId, _id);
  }
  await clients.updateMany({ userId }, { $set: ERASED_CLIENT_DETAILS });
}

export async function eraseStoreClients(context: Context, storeId: string): Promise<void> {
  const { clients } = context.database;
  await clients.deleteMany({ storeId, source: 'added' });
  await clients.updateMany({ storeId }, { $set: ERASED_CLIENT_DETAILS });
}
