import type { DeletionBlocker } from '@toile/contract';

import { checkAccountDeletion } from './deletion-check.ts';
import type { ErasureDocument } from './erasure-collection.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { processDueDocuments } from '../../jobs/due-documents.ts';
import { deleteUserSessions, eraseSignInRecords } from '../auth/auth-erasure.ts';
import { eraseMessages } from '../chat/chat-erasure.ts';
import { eraseCheckoutDetails } from '../checkouts/checkout-erasure.ts';
import { eraseLinkedClients, eraseStoreClients } from '../clients/client-erasure.ts';
import { eraseMeasurementSets } from '../measurement-sets/measurement-set-erasure.ts';
import { eraseUploads } from '../media/upload-erasure.ts';
import { eraseCustomerOrderDetails, eraseStoreOrderDetails } from '../orders/order-erasure.ts';
import { erasePosts } from '../posts/post-erasure.ts';
import { eraseProducts } from '../products/product-erasure.ts';
import { eraseAuthoredReviews, eraseStoreReviews } from '../reviews/review-erasure.ts';
import { eraseSavedItems } from '../saved-items/saved-item-erasure.ts';
import { closeStore } from '../stores/store-erasure.ts';
import { eraseTickets } from '../tickets/ticket-erasure.ts';
import type { UserDocument } from '../users/user-collection.ts';
import {
  clearDeletionFlag,
  confirmErasure,
  deleteUser,
  setDeletionFlag,
} from '../users/user-erasure.ts';
import { eraseWishlist } from '../wishlists/wishlist-erasure.ts';

/** Exceeds the duration of any request, including the 2 minutes that an upload may take. */
const REPETITION_DELAY_MS = 10 * 60 * 1000;

async function eraseStore(context: Context, storeId: string): Promise<void> {
  await Promise.all([
    closeStore(context, storeId),
    erasePosts(context, storeId),
    eraseProducts(context, storeId),
    eraseStoreClients(context, storeId),
    eraseStoreOrderDetails(context, storeId),
    eraseStoreReviews(context, storeId),
  ]);
}

/** Every step is idempotent. */
async function eraseUserData(context: Context, userId: string): Promise<void> {
  await deleteUserSessions(context, userId);
  // `user.storeId` is null if store setup stopped before linking the store.
  const store = await context.database.stores.findOne({ ownerId: userId });
  await Promise.all([
    store && eraseStore(context, store._id),
    eraseAuthoredReviews(context, userId),
    eraseCheckoutDetails(context, userId),
    eraseCustomerOrderDetails(context, userId),
    eraseLinkedClients(context, userId),
    eraseMeasurementSets(context, userId),
    eraseMessages(context, userId),
    eraseSavedItems(context, userId),
    eraseTickets(context, userId),
    eraseWishlist(context, userId),
  ]);
  await eraseUploads(context, userId, store?._id ?? null);
}

/** Deletes the user last, so resumeAccountDeletions finds unfinished work. */
async function eraseAccount(context: Context, { _id, authId }: UserDocument): Promise<void> {
  await Promise.all([eraseUserData(context, _id), eraseSignInRecords(context, authId)]);
  const nextAttemptAt = new Date(context.clock.getTime().getTime() + REPETITION_DELAY_MS);
  await context.database.erasures.replaceOne({ _id }, { nextAttemptAt }, { upsert: true });
  await deleteUser(context, _id);
}

/** Returns the blockers, or an empty array once the account is deleted. */
async function attemptDeletion(context: Context, userId: string): Promise<DeletionBlocker[]> {
  // Flag before checking: a checkout or a payout then sees the flag, or the check sees it.
  const user = await setDeletionFlag(context, userId);
  if (!user) return [];

  if (!user.isErasing) {
    const { blockers } = await checkAccountDeletion(context, userId);
    if (blockers.length > 0 && (await clearDeletionFlag(context, user))) return blockers;
    // A concurrent attempt has cleared or confirmed the flag; its result applies.
    if (blockers.length > 0 || !(await confirmErasure(context, user))) {
      return attemptDeletion(context, userId);
    }
  }
  await eraseAccount(context, user);
  return [];
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const blockers = await attemptDeletion(context, userId);
  if (blockers.length > 0) {
    throw new ApiError('account_deletion_blocked', `Deletion is blocked by ${blockers.join(', ')}`);
  }
}

async function resumeDeletion(context: Context, user: UserDocument): Promise<void> {
  // A deletion that was never confirmed is dropped: its request failed, and nothing was erased.
  if (user.isErasing) await eraseAccount(context, user);
  else await clearDeletionFlag(context, user);
}

export async function resumeAccountDeletions(context: Context): Promise<void> {
  await processDueDocuments(context, context.database.users, 'nextAttemptAt', resumeDeletion);
}

async function repeatErasure(context: Context, { _id }: ErasureDocument): Promise<void> {
  await eraseUserData(context, _id);
  await context.database.erasures.deleteOne({ _id });
}

/** Erases what was written by requests that had authenticated before their account was deleted. */
export async function repeatErasures(context: Context): Promise<void> {
  await processDueDocuments(context, context.database.erasures, 'nextAttemptAt', repeatErasure);
}
