import type { Context } from '../../context.ts';

export async function setPostSuspension(
  context: Context,
  storeId: string,
  isSuspended: boolean,
): Promise<void> {
  await context.database.posts.updateMany({ storeId }, { $set: { isSuspended } });
}
