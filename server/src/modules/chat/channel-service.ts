import type { Channel, ChannelDetail, OpenChannelBody, Page, Role } from '@toile/contract';

import { requireChannel } from './channel-access.ts';
import { loadChannelPresenter, presentChannelDetail } from './chat-presenter.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { createId } from '../../persistence/ids.ts';
import { findPage, type PageOrder } from '../../persistence/pagination.ts';
import type { StoreDocument } from '../stores/store-collection.ts';
import type { UserDocument } from '../users/user-collection.ts';

const LATEST_ACTIVITY_FIRST: PageOrder = { field: 'lastActivityAt', direction: -1 };
const INITIAL_READ_POSITION = { sequenceNumber: 0, readAt: null };

async function assertCanOpenChannel(
  context: Context,
  userId: string,
  store: StoreDocument,
  customerId: string,
): Promise<void> {
  if (customerId === store.ownerId && userId === store.ownerId) {
    throw new ApiError('own_store_forbidden', `Store ${store._id} belongs to the caller`);
  }
  if (customerId === userId) return;
  const order =
    userId === store.ownerId &&
    (await context.database.orders.findOne({ storeId: store._id, customerId }));
  if (!order) throw createNotFoundError('Customer', customerId);
}

/** A post that was deleted while the caller had it on screen does not prevent the chat. */
async function resolveOriginPostId(
  context: Context,
  storeId: string,
  postId: string | undefined,
): Promise<string | undefined> {
  if (postId === undefined) return undefined;
  const post = await context.database.posts.findOne({ _id: postId });
  if (post && post.storeId !== storeId) {
    throw createFieldError('originPostId', `Expected a post of store ${storeId}`);
  }
  return post?._id;
}

export async function openChannel(
  context: Context,
  user: UserDocument,
  { storeId, customerId = user._id, originPostId: requestedPostId }: OpenChannelBody,
): Promise<ChannelDetail> {
  const { channels, stores } = context.database;
  const store = await stores.findOne({ _id: storeId });
  if (!store) throw createNotFoundError('Store', storeId);
  await assertCanOpenChannel(context, user._id, store, customerId);
  const originPostId = await resolveOriginPostId(context, storeId, requestedPostId);

  const now = context.clock.getTime();
  const channel = await channels.findOneAndUpdate(
    { customerId, storeId },
    {
      $set: { originPostId },
      $setOnInsert: {
        _id: createId(),
        designerId: store.ownerId,
        ...(originPostId === undefined && { originPostId: null }),
        listedUserIds: [customerId],
        readPositions: { customer: INITIAL_READ_POSITION, designer: INITIAL_READ_POSITION },
        lastActivityAt: now,
        createdAt: now,
      },
    },
    // A closed or suspended store keeps its channels readable and gets no new one.
    { upsert: store.status === 'open', returnDocument: 'after' },
  );
  if (!channel) throw createNotFoundError('Store', storeId);
  return presentChannelDetail(context, user, channel);
}

export async function getChannel(
  context: Context,
  user: UserDocument,
  channelId: string,
): Promise<ChannelDetail> {
  return presentChannelDetail(context, user, await requireChannel(context, user._id, channelId));
}

export async function listChannels(
  context: Context,
  userId: string,
  { role, cursor }: { role?: Role; cursor?: string },
): Promise<Page<Channel>> {
  const { items, nextCursor } = await findPage(
    context.database.channels,
    { listedUserIds: userId, ...(role && { [`${role}Id`]: userId }) },
    { cursor, order: LATEST_ACTIVITY_FIRST },
  );
  const channels = items.map(await loadChannelPresenter(context, userId, items));
  // A crash before the first message's insert leaves the designer in `listedUserIds`.
  return {
    items: channels.filter((channel) => channel.role === 'customer' || channel.lastMessage),
    nextCursor,
  };
}
