import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';

export async function setUserSuspension(
  context: Context,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  const { users } = context.database;
  const { matchedCount } = await users.updateOne({ _id: userId }, { $set: { isSuspended } });
  if (matchedCount === 0) throw createNotFoundError('User', userId);
}
