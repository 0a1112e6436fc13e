import type { UpdateUserBody, User } from '@toile/contract';

import type { UserDocument } from './user-collection.ts';
import { presentUser } from './user-presenter.ts';
import { ApiError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { createId } from '../../persistence/ids.ts';
import { resolvePublicImages } from '../media/attachment-service.ts';

export function requireStoreId(user: UserDocument): string {
  if (user.storeId === null) throw new ApiError('store_required', `User ${user._id} has no store`);
  return user.storeId;
}

export async function findOrCreateUser(context: Context, email: string): Promise<UserDocument> {
  const user = await context.database.users.findOneAndUpdate(
    { authId: email },
    {
      $setOnInsert: {
        _id: createId(),
        displayName: '',
        avatarUrl: null,
        mode: 'customer',
        storeId: null,
        blockedUserIds: [],
        isSuspended: false,
        createdAt: context.clock.getTime(),
      },
    },
    { upsert: true, returnDocument: 'after' },
  );
  if (!user) throw new Error('findOneAndUpdate with upsert returned no user');
  return user;
}

export async function updateUser(
  context: Context,
  user: UserDocument,
  changes: UpdateUserBody,
): Promise<User> {
  if (changes.mode === 'designer') requireStoreId(user);
  if (changes.avatarUrl) {
    await resolvePublicImages(context, user._id, 'avatarUrl', [changes.avatarUrl]);
  }
  const updatedUser = await context.database.users.findOneAndUpdate(
    { _id: user._id },
    { $set: changes },
    { returnDocument: 'after' },
  );
  if (!updatedUser) throw createNotFoundError('User', user._id);
  return presentUser(updatedUser);
}

export async function linkStore(context: Context, userId: string, storeId: string): Promise<void> {
  await context.database.users.updateOne({ _id: userId }, { $set: { storeId, mode: 'designer' } });
}
