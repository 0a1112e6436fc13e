import { LIMITS, type Message, type MessageListQuery, type Page } from '@toile/contract';

import { requireChannel } from './channel-access.ts';
import { presentMessage } from './chat-presenter.ts';
import { createFieldError } from '../../api-error.ts';
import type { Context } from '../../context.ts';

const CURSOR_PATTERN = /^(after|before)-(\d{1,15})$/;

/** A cursor replaces the bound that its page advanced. */
function applyCursor(query: MessageListQuery): MessageListQuery {
  if (!query.cursor) return query;
  const match = CURSOR_PATTERN.exec(query.cursor);
  if (!match) throw createFieldError('cursor', 'Expected the nextCursor of an earlier page');
  return { ...query, [`${match[1]}SequenceNumber`]: Number(match[2]) };
}

export async function listMessages(
  context: Context,
  userId: string,
  channelId: string,
  query: MessageListQuery,
): Promise<Page<Message>> {
  await requireChannel(context, userId, channelId);
  const { afterSequenceNumber = 0, beforeSequenceNumber } = applyCursor(query);
  const isBackward = beforeSequenceNumber !== undefined;
  const documents = await context.database.messages
    .find(
      { channelId, sequenceNumber: { $gt: afterSequenceNumber, $lt: beforeSequenceNumber } },
      { sort: { sequenceNumber: isBackward ? -1 : 1 }, limit: LIMITS.pageSize + 1 },
    )
    .toArray();

  const messages = documents.slice(0, LIMITS.pageSize).map(presentMessage);
  const cursor = `${isBackward ? 'before' : 'after'}-${messages.at(-1)?.sequenceNumber}`;
  return {
    items: isBackward ? messages.toReversed() : messages,
    nextCursor: documents.length > LIMITS.pageSize ? cursor : null,
  };
}
