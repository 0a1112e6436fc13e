import type { AccountSummary, Profile } from '@toile/contract';

import type { UserDocument } from './user-collection.ts';
import { presentUser } from './user-presenter.ts';
import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import { countSavedItems } from '../saved-items/saved-item-service.ts';
import { isWishlistPublic } from '../wishlists/wishlist-service.ts';

export async function getProfile(
  context: Context,
  viewer: UserDocument,
  userId: string,
): Promise<Profile> {
  const [user, isPublic] = await Promise.all([
    context.database.users.findOne({ _id: userId, isSuspended: false }),
    isWishlistPublic(context, userId),
  ]);
  if (!user) throw createNotFoundError('User', userId);
  const { id, displayName, avatarUrl, storeId, createdAt } = presentUser(user);
  const isBlocked = viewer.blockedUserIds.includes(userId);
  return { id, displayName, avatarUrl, storeId, createdAt, isWishlistPublic: isPublic, isBlocked };
}

export async function getAccountSummary(
  context: Context,
  user: UserDocument,
): Promise<AccountSummary> {
  const { measurementSets, reviews } = context.database;
  const [measurementSetCount, savedPostCount, savedProductCount, reviewCount, isPublic] =
    await Promise.all([
      measurementSets.countDocuments({ authorId: user._id, clientId: null }, GROUP_OPTIONS),
      countSavedItems(context, user, 'post'),
      countSavedItems(context, user, 'product'),
      reviews.countDocuments({ authorId: user._id }, GROUP_OPTIONS),
      isWishlistPublic(context, user._id),
    ]);
  return {
    measurementSetCount,
    savedPostCount,
    savedProductCount,
    reviewCount,
    isWishlistPublic: isPublic,
  };
}
