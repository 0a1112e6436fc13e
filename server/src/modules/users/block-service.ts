import { LIMITS, type Page, type UserSummary } from '@toile/contract';

import type { UserDocument } from './user-collection.ts';
import { loadUserSummaries } from './user-presenter.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { decodeCursor, encodeCursor } from '../../persistence/pagination.ts';

export async function blockUser(
  context: Context,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  const { users } = context.database;
  if (blockedUserId === userId) throw createFieldError('userId', "Expected another user's id");
  if (!(await users.findOne({ _id: blockedUserId }))) {
    throw createNotFoundError('User', blockedUserId);
  }

  const hasCapacity = { [`blockedUserIds.${LIMITS.blockedUserCount - 1}`]: { $exists: false } };
  const { matchedCount } = await users.updateOne(
    { _id: userId, $or: [{ blockedUserIds: blockedUserId }, hasCapacity] },
    { $addToSet: { blockedUserIds: blockedUserId } },
  );
  if (matchedCount === 0) {
    throw new ApiError('limit_exceeded', `A user can block ${LIMITS.blockedUserCount} users`);
  }
}

export async function unblockUser(
  context: Context,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await context.database.users.updateOne(
    { _id: userId },
    { $pull: { blockedUserIds: blockedUserId } },
  );
}

/**
 * Reads `blockedUserIds` from its end. The cursor is an array index, which stays valid when a user
 * is blocked, or unblocked from a page that was already read.
 */
export async function listBlockedUsers(
  context: Context,
  { blockedUserIds }: UserDocument,
  cursor: string | undefined,
): Promise<Page<UserSummary & { storeName: string | null }>> {
  const endIndex = cursor ? Number(decodeCursor(cursor).value) : undefined;
  const remainingIds = blockedUserIds.slice(0, endIndex);
  const userIds = remainingIds.slice(-LIMITS.pageSize).toReversed();

  const [getUserSummary, stores] = await Promise.all([
    loadUserSummaries(context, userIds),
    context.database.stores.find({ ownerId: { $in: userIds }, status: 'open' }).toArray(),
  ]);
  const items = userIds.map((userId) => ({
    ...getUserSummary(userId),
    storeName: stores.find(({ ownerId }) => ownerId === userId)?.name ?? null,
  }));

  const nextEndIndex = remainingIds.length - userIds.length;
  const lastId = userIds.at(-1);
  const hasNextPage = lastId !== undefined && nextEndIndex > 0;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor({ value: nextEndIndex, id: lastId }) : null,
  };
}
