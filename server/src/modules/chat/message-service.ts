import type { Message, MessageFields, ServerEvent } from '@toile/contract';

import { findSendError, getMembership, requireChannel } from './channel-access.ts';
import { enqueueChannelTask } from './channel-queue.ts';
import type { ChannelDocument, MessageDocument } from './chat-collections.ts';
import { presentMessage } from './chat-presenter.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { isDuplicateKeyError } from '../../persistence/duplicate-key.ts';
import { createId } from '../../persistence/ids.ts';
import type { PushContent } from '../../providers/notifier.ts';
import { shareImages } from '../media/attachment-service.ts';
import { sendNotification } from '../notifications/notification-service.ts';
import { loadStoreSummaries } from '../stores/store-presenter.ts';
import type { UserDocument } from '../users/user-collection.ts';

type MessageDraft = Omit<MessageDocument, 'sequenceNumber' | 'createdAt'>;

async function getLastSequenceNumber(context: Context, channelId: string): Promise<number> {
  const lastMessage = await context.database.messages.findOne(
    { channelId },
    { sort: { sequenceNumber: -1 }, projection: { _id: 0, sequenceNumber: 1 } },
  );
  return lastMessage?.sequenceNumber ?? 0;
}

async function findSentMessage(
  context: Context,
  {
    channelId,
    senderId,
    clientMessageId,
  }: Pick<Message, 'channelId' | 'senderId' | 'clientMessageId'>,
): Promise<Message | null> {
  const message = await context.database.messages.findOne({ channelId, clientMessageId });
  if (message && message.senderId !== senderId) {
    const reason = `clientMessageId ${clientMessageId} was used by the other member`;
    throw new ApiError('idempotency_key_reused', reason);
  }
  return message && presentMessage(message);
}

/** Returns an earlier message instead if another request used the same `clientMessageId`. */
async function insertMessage(context: Context, draft: MessageDraft): Promise<Message> {
  // Every duplicate key means that another message was inserted, so the channel makes progress.
  for (;;) {
    const sequenceNumber = (await getLastSequenceNumber(context, draft.channelId)) + 1;
    const message = { ...draft, sequenceNumber, createdAt: context.clock.getTime() };
    try {
      await context.database.messages.insertOne(message);
      return presentMessage(message);
    } catch (error) {
      if (!isDuplicateKeyError(error, 'channelId')) throw error;
    }
    const sentMessage = await findSentMessage(context, draft);
    if (sentMessage) return sentMessage;
  }
}

async function createMessagePush(
  context: Context,
  sender: UserDocument,
  channel: ChannelDocument,
): Promise<PushContent> {
  const { role, peerRole } = getMembership(channel, sender._id);
  const title =
    role === 'customer'
      ? sender.displayName
      : (await loadStoreSummaries(context, [channel.storeId]))(channel.storeId).name;
  return {
    title,
    body: 'Sent you a message',
    target: { type: 'channel', role: peerRole, channelId: channel._id },
  };
}

/** The actor is notified too, for their other devices. Only the peer gets `push`. */
async function notifyMembers(
  context: Context,
  { actorId, peerId }: { actorId: string; peerId: string },
  event: ServerEvent,
  push?: PushContent,
): Promise<void> {
  await Promise.all([
    sendNotification(context, { userId: peerId, event, push }),
    sendNotification(context, { userId: actorId, event }),
  ]);
}

export async function sendMessage(
  context: Context,
  user: UserDocument,
  channelId: string,
  { clientMessageId, text, imageUrl }: MessageFields,
): Promise<Message> {
  const channel = await requireChannel(context, user._id, channelId);
  const identity = { channelId, senderId: user._id, clientMessageId };
  const [sendError, push] = await Promise.all([
    findSendError(context, user, channel),
    createMessagePush(context, user, channel),
  ]);
  if (sendError) {
    // A repeated request succeeds even if a block has followed the first.
    const sentMessage = await findSentMessage(context, identity);
    if (sentMessage) return sentMessage;
    throw sendError;
  }

  const { peerId, peerRole } = getMembership(channel, user._id);
  const access = { ownerId: user._id, readerUserId: peerId };
  const [image = null] = await shareImages(context, access, 'imageUrl', imageUrl ? [imageUrl] : []);
  // Update before inserting: a crash in between must not leave a message out of the inbox.
  await context.database.channels.updateOne(
    { _id: channelId },
    {
      $max: { lastActivityAt: context.clock.getTime() },
      $addToSet: { listedUserIds: channel.designerId },
    },
    // Writes are journaled and replicated in order, so the insert's write concern covers this one.
    { writeConcern: { w: 1, journal: false } },
  );

  const draft: MessageDraft = {
    ...identity,
    _id: createId(),
    recipientId: peerId,
    recipientRole: peerRole,
    text,
    image,
    isErased: false,
    isUnread: true,
  };
  return enqueueChannelTask(channelId, async () => {
    const message = await insertMessage(context, draft);
    if (message.id === draft._id) {
      const event = { type: 'chat_message', channelId, message } as const;
      await notifyMembers(context, { actorId: user._id, peerId }, event, push);
    }
    return message;
  });
}

/** The position never moves backward, or past the channel's last message. */
export async function markChannelRead(
  context: Context,
  user: UserDocument,
  channelId: string,
  requestedSequenceNumber: number,
): Promise<void> {
  const { channels, messages } = context.database;
  const channel = await requireChannel(context, user._id, channelId);
  const { role, peerId } = getMembership(channel, user._id);
  const lastSequenceNumber = await getLastSequenceNumber(context, channelId);
  const sequenceNumber = Math.min(requestedSequenceNumber, lastSequenceNumber);

  await messages.updateMany(
    { recipientId: user._id, isUnread: true, channelId, sequenceNumber: { $lte: sequenceNumber } },
    { $set: { isUnread: false } },
  );
  const { modifiedCount } = await channels.updateOne(
    { _id: channelId, [`readPositions.${role}.sequenceNumber`]: { $lt: sequenceNumber } },
    { $set: { [`readPositions.${role}`]: { sequenceNumber, readAt: context.clock.getTime() } } },
  );
  if (modifiedCount === 0) return;
  await notifyMembers(context, { actorId: user._id, peerId }, { type: 'channel_read', channelId });
}
