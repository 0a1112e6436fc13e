import type { Channel, ChannelDetail, Message } from '@toile/contract';

import { findSendError, getMembership } from './channel-access.ts';
import type { ChannelDocument, MessageDocument } from './chat-collections.ts';
import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import { indexById } from '../../persistence/ids.ts';
import { VISIBLE_POST_FILTER } from '../posts/post-collection.ts';
import { loadStoreSummaries } from '../stores/store-presenter.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { loadUserSummaries } from '../users/user-presenter.ts';

/** Names each field, because socket events are not filtered by a response schema. */
export function presentMessage(message: MessageDocument): Message {
  return {
    id: message._id,
    channelId: message.channelId,
    senderId: message.senderId,
    clientMessageId: message.clientMessageId,
    sequenceNumber: message.sequenceNumber,
    text: message.text,
    image: message.image,
    isErased: message.isErased,
    createdAt: message.createdAt.toISOString(),
  };
}

async function loadLastMessages(
  context: Context,
  channelIds: string[],
): Promise<Map<string, Message>> {
  // MongoDB runs this sort and group as a distinct scan, which reads one message per channel.
  const groups = await context.database.messages
    .aggregate<{ _id: string; message: MessageDocument }>(
      [
        { $match: { channelId: { $in: channelIds } } },
        { $sort: { channelId: -1, sequenceNumber: -1 } },
        { $group: { _id: '$channelId', message: { $first: '$$ROOT' } } },
      ],
      GROUP_OPTIONS,
    )
    .toArray();
  return new Map(groups.map(({ _id, message }) => [_id, presentMessage(message)]));
}

async function loadUnreadCounts(
  context: Context,
  recipientId: string,
  channelIds: string[],
): Promise<Map<string, number>> {
  const groups = await context.database.messages
    .aggregate<{ _id: string; unreadCount: number }>(
      [
        { $match: { recipientId, isUnread: true, channelId: { $in: channelIds } } },
        { $group: { _id: '$channelId', unreadCount: { $sum: 1 } } },
      ],
      GROUP_OPTIONS,
    )
    .toArray();
  return new Map(groups.map(({ _id, unreadCount }) => [_id, unreadCount]));
}

/** Runs a fixed number of queries and returns a presenter for any of `channels`. */
export async function loadChannelPresenter(
  context: Context,
  viewerId: string,
  channels: ChannelDocument[],
): Promise<(channel: ChannelDocument) => Channel> {
  const channelIds = channels.map(({ _id }) => _id);
  const customerIds = channels.map(({ customerId }) => customerId);
  const storeIds = channels.map(({ storeId }) => storeId);
  const postIds = channels.flatMap(({ originPostId }) => originPostId ?? []);
  const [getCustomer, getStore, posts, lastMessages, unreadCounts] = await Promise.all([
    loadUserSummaries(context, customerIds),
    loadStoreSummaries(context, storeIds),
    context.database.posts.find({ _id: { $in: postIds }, ...VISIBLE_POST_FILTER }).toArray(),
    loadLastMessages(context, channelIds),
    loadUnreadCounts(context, viewerId, channelIds),
  ]);
  const postsById = indexById(posts);

  return (channel) => {
    const { role, peerRole } = getMembership(channel, viewerId);
    const peerPosition = channel.readPositions[peerRole];
    const post = channel.originPostId === null ? undefined : postsById.get(channel.originPostId);
    const image = post?.images[0];
    return {
      ...channel,
      id: channel._id,
      role,
      customer: getCustomer(channel.customerId),
      store: getStore(channel.storeId),
      originPost: image ? { id: post._id, caption: post.caption, image } : null,
      lastMessage: lastMessages.get(channel._id) ?? null,
      unreadCount: unreadCounts.get(channel._id) ?? 0,
      peerReadSequenceNumber: peerPosition.sequenceNumber,
      peerReadAt: peerPosition.readAt?.toISOString() ?? null,
      createdAt: channel.createdAt.toISOString(),
    };
  };
}

export async function presentChannelDetail(
  context: Context,
  viewer: UserDocument,
  channel: ChannelDocument,
): Promise<ChannelDetail> {
  const [presentChannel, sendError] = await Promise.all([
    loadChannelPresenter(context, viewer._id, [channel]),
    findSendError(context, viewer, channel),
  ]);
  return {
    ...presentChannel(channel),
    canSend: sendError === null,
    isBlocked: viewer.blockedUserIds.includes(getMembership(channel, viewer._id).peerId),
  };
}
