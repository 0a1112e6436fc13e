import { ACTIVE_ORDER_STATUSES, type Role } from '@toile/contract';

import type { ChannelDocument } from './chat-collections.ts';
import { ApiError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import type { UserDocument } from '../users/user-collection.ts';

interface Membership {
  role: Role;
  peerRole: Role;
  peerId: string;
}

/** `memberId` must be one of the channel's two members. */
export function getMembership(channel: ChannelDocument, memberId: string): Membership {
  return channel.customerId === memberId
    ? { role: 'customer', peerRole: 'designer', peerId: channel.designerId }
    : { role: 'designer', peerRole: 'customer', peerId: channel.customerId };
}

/** Throws `not_found` unless `userId` is a member. */
export async function requireChannel(
  context: Context,
  userId: string,
  channelId: string,
): Promise<ChannelDocument> {
  const channel = await context.database.channels.findOne({ _id: channelId });
  if (channel?.customerId !== userId && channel?.designerId !== userId) {
    throw createNotFoundError('Channel', channelId);
  }
  return channel;
}

/** The error that a message from `sender` would be refused with, or null if it is allowed. */
export async function findSendError(
  context: Context,
  sender: UserDocument,
  channel: ChannelDocument,
): Promise<ApiError | null> {
  const { users, orders } = context.database;
  const { peerId } = getMembership(channel, sender._id);
  const peer = await users.findOne({ _id: peerId });
  if (!peer || peer.isSuspended) return createNotFoundError('Recipient', peerId);
  if (!sender.blockedUserIds.includes(peerId) && !peer.blockedUserIds.includes(sender._id)) {
    return null;
  }

  const openOrder = await orders.findOne(
    {
      storeId: channel.storeId,
      customerId: channel.customerId,
      status: { $in: ACTIVE_ORDER_STATUSES },
    },
    { projection: { _id: 1 } },
  );
  if (openOrder) return null;
  return new ApiError('user_blocked', `A member of channel ${channel._id} has blocked the other`);
}
