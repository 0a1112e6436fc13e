import { randomUUID } from 'node:crypto';

import { CONVERSATIONS, type ConversationSeed } from './data/conversations.ts';
import { type SeedContext, requireUser, requireValue, setHoursAgo } from './seed-context.ts';
import { uploadArtwork } from './seed-images.ts';
import { openChannel } from '../../src/modules/chat/channel-service.ts';
import { markChannelRead, sendMessage } from '../../src/modules/chat/message-service.ts';
import { requireStoreId } from '../../src/modules/users/user-service.ts';

const READ_DELAY_MS = 60_000;

async function seedConversation(context: SeedContext, seed: ConversationSeed): Promise<void> {
  const customer = await requireUser(context, seed.customer);
  const designer = await requireUser(context, seed.designer);
  setHoursAgo(context, Math.max(...seed.messages.map(({ hoursAgo }) => hoursAgo)));
  const channel = await openChannel(context, customer, {
    storeId: requireStoreId(designer),
    originPostId: seed.originPost && requireValue(context.postIds, seed.originPost),
  });

  for (const { hoursAgo, from, text = '', image, isUnread } of seed.messages) {
    const sender = from === 'customer' ? customer : designer;
    const recipient = from === 'customer' ? designer : customer;
    setHoursAgo(context, hoursAgo);
    const imageUrl = image && (await uploadArtwork(context, sender, 'chat', image));
    const message = await sendMessage(context, sender, channel.id, {
      clientMessageId: randomUUID(),
      text,
      imageUrl,
    });
    context.clock.advanceBy(READ_DELAY_MS);
    if (!isUnread) await markChannelRead(context, recipient, channel.id, message.sequenceNumber);
  }
}

export async function seedConversations(context: SeedContext): Promise<void> {
  for (const seed of CONVERSATIONS) await seedConversation(context, seed);
}
