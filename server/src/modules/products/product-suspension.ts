import type { Context } from '../../context.ts';

export async function setProductSuspension(
  context: Context,
  storeId: string,
  isSuspended: boolean,
): Promise<void> {
  await context.database.products.updateMany({ storeId }, { $set: { isSuspended } });
}
