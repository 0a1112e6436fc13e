import type { Context } from '../../context.ts';

export async function setStoreSuspension(
  context: Context,
  storeId: string,
  isSuspended: boolean,
): Promise<void> {
  await context.database.stores.updateOne(
    { _id: storeId, status: { $ne: 'closed' } },
    { $set: { status: isSuspended ? 'suspended' : 'open' } },
  );
}
