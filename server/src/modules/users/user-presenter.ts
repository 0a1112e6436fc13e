import type { User, UserSummary } from '@toile/contract';

import type { UserDocument } from './user-collection.ts';
import type { Context } from '../../context.ts';
import { indexById, removeDuplicates } from '../../persistence/ids.ts';

export const DELETED_USER_NAME = 'Deleted account';

export function presentUser(user: UserDocument): User {
  return { ...user, id: user._id, email: user.authId, createdAt: user.createdAt.toISOString() };
}

/**
 * Reads the users in at most one query and returns a lookup that also covers deleted accounts.
 * `knownUser`, usually the caller, is not read again.
 */
export async function loadUserSummaries(
  context: Context,
  userIds: string[],
  knownUser?: UserDocument,
): Promise<(userId: string) => UserSummary> {
  const unknownIds = removeDuplicates(userIds).filter((id) => id !== knownUser?._id);
  const users =
    unknownIds.length === 0
      ? []
      : await context.database.users
          .find({ _id: { $in: unknownIds } }, { projection: { displayName: 1, avatarUrl: 1 } })
          .toArray();
  const usersById = indexById(knownUser ? [...users, knownUser] : users);
  return (id) => {
    const user = usersById.get(id);
    return {
      id,
      displayName: user?.displayName ?? DELETED_USER_NAME,
      avatarUrl: user?.avatarUrl ?? null,
    };
  };
}
