import type { UserDocument } from './user-collection.ts';
import type { Context } from '../../context.ts';

/** Most requests finish their own deletion before resumeAccountDeletions takes it over. */
const RESUMPTION_DELAY_MS = 30_000;

/** Keeps a flag that is already set. Returns null if the user no longer exists. */
export function setDeletionFlag(context: Context, userId: string): Promise<UserDocument | null> {
  const time = context.clock.getTime();
  const nextAttemptAt = new Date(time.getTime() + RESUMPTION_DELAY_MS);
  return context.database.users.findOneAndUpdate(
    { _id: userId },
    { $min: { deletingAt: time }, $set: { nextAttemptAt } },
    { returnDocument: 'after' },
  );
}

/** Returns false if the flag that `user` holds was already cleared or confirmed. */
export async function clearDeletionFlag(context: Context, user: UserDocument): Promise<boolean> {
  const { matchedCount } = await context.database.users.updateOne(
    { _id: user._id, deletingAt: user.deletingAt, isErasing: { $exists: false } },
    { $unset: { deletingAt: true, nextAttemptAt: true } },
  );
  return matchedCount === 1;
}

/** Makes the deletion irreversible. Returns false if the flag that `user` holds was cleared. */
export async function confirmErasure(context: Context, user: UserDocument): Promise<boolean> {
  const { matchedCount } = await context.database.users.updateOne(
    { _id: user._id, deletingAt: user.deletingAt },
    { $set: { isErasing: true } },
  );
  return matchedCount === 1;
}

export async function deleteUser(context: Context, userId: string): Promise<void> {
  await context.database.users.deleteOne({ _id: userId });
}
