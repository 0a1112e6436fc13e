import type { Context } from '../../context.ts';

/** Each message keeps its `sequenceNumber`, since a gap would make the app fetch it again. */
export async function eraseMessages(context: Context, senderId: string): Promise<void> {
  const { channels, messages } = context.database;
  const channelIds = await channels.distinct('_id', {
    $or: [{ customerId: senderId }, { designerId: senderId }],
  });
  await messages.updateMany(
    { channelId: { $in: channelIds }, senderId },
    { $set: { text: '', image: null, isErased: true, isUnread: false } },
  );
}
