import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Message } from '@toile/contract';

import { createQueryKey } from '../../api/query-cache';

/** This query's data is a `Message[]` in sequence order, not pages. */
export function createMessagesKey(channelId: string): QueryKey {
  return createQueryKey('listMessages', { params: { id: channelId }, query: {} });
}

/** The union in sequence order. Of two copies, that of `incoming` is kept. */
export function mergeMessages(current: Message[], incoming: Message[]): Message[] {
  const entries = [...current, ...incoming].map((item) => [item.sequenceNumber, item] as const);
  return [...new Map(entries).values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** The sequence number before the first gap, or the last one; 0 if there are no messages. */
export function getLastContiguousSequenceNumber(messages: Message[]): number {
  const lastMessage = messages.find(
    ({ sequenceNumber }, index) => messages[index + 1]?.sequenceNumber !== sequenceNumber + 1,
  );
  return lastMessage?.sequenceNumber ?? 0;
}

/** Ignores a thread that has never been opened; it loads its messages when it is. */
export function addCachedMessages(
  queryClient: QueryClient,
  channelId: string,
  messages: Message[],
): void {
  const queryKey = createMessagesKey(channelId);
  if (!queryClient.getQueryState(queryKey)) return;
  queryClient.setQueryData<Message[]>(queryKey, (current = []) => mergeMessages(current, messages));
}
