import type { User, UserSummary } from '@toile/contract';

import type { UserDocument } from './user-collection.ts';
import type { Context } from '../../context.ts';
import { indexById, removeDuplicates } from '../../persistence/ids.ts';

export const DELETED_USER_NAME = 'Deleted account';

export function presentUser(user: UserDocument): User {
  return { ...user, id: user._id, email: user.authId, createdAt: user.createdAt.toISOString() };
}

/** Reads the users in one query and returns a lookup that also covers deleted accounts. */
export async function loadUserSummaries(
  context: Context,
  userIds: string[],
): Promise<(userId: string) => UserSummary> {
  const users = await context.database.users
    .find(
      { _id: { $in: removeDuplicates(userIds) } },
      { projection: { displayName: 1, avatarUrl: 1 } },
    )
    .toArray();
  const usersById = indexById(users);
  return (id) => {
    const user = usersById.get(id);
    return {
      id,
      displayName: user?.displayName ?? DELETED_USER_NAME,
      avatarUrl: user?.avatarUrl ?? null,
    };
  };
}
