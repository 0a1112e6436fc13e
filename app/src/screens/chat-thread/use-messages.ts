import { type UseQueryResult, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Message, MessageListQuery, Page } from '@toile/contract';
import { useEffect, useRef } from 'react';

import { useApiClient } from '../../api/api-context';
import { useApiMutation } from '../../api/use-api-mutation';
import {
  addCachedMessages,
  createMessagesKey,
  getLastContiguousSequenceNumber,
  mergeMessages,
} from '../../features/chat/message-cache';

/** A channel's messages: the latest page on opening, and from then on whatever was missed. */
export function useMessagesQuery(channelId: string | undefined): UseQueryResult<Message[]> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const id = channelId ?? '';
  const queryKey = createMessagesKey(id);
  const loadedChannelIdRef = useRef<string>(undefined);

  const getCachedMessages = (): Message[] => queryClient.getQueryData(queryKey) ?? [];
  const fetchPage = (query: MessageListQuery): Promise<Page<Message>> =>
    apiClient.request('listMessages', { params: { id }, query });

  /** Keeps the cached messages that adjoin the page, since the user may be reading them. */
  async function fetchLatestMessages(): Promise<Message[]> {
    const { items } = await fetchPage({ beforeSequenceNumber: Number.MAX_SAFE_INTEGER });
    loadedChannelIdRef.current = id;
    const messages = mergeMessages(getCachedMessages(), items);
    const firstSequenceNumber = items[0]?.sequenceNumber ?? 0;
    if (getLastContiguousSequenceNumber(messages) >= firstSequenceNumber) return messages;
    return messages.filter(({ sequenceNumber }) => sequenceNumber >= firstSequenceNumber);
  }

  async function fetchMissedMessages(): Promise<Message[]> {
    const afterSequenceNumber = getLastContiguousSequenceNumber(getCachedMessages());
    let page = await fetchPage({ afterSequenceNumber });
    const missedMessages = [...page.items];
    while (page.nextCursor !== null) {
      page = await fetchPage({ cursor: page.nextCursor });
      missedMessages.push(...page.items);
    }
    // Read the cache again: events may have added messages during the requests.
    return mergeMessages(getCachedMessages(), missedMessages);
  }

  const query = useQuery({
    queryKey,
    enabled: channelId !== undefined,
    queryFn: () =>
      loadedChannelIdRef.current === id ? fetchMissedMessages() : fetchLatestMessages(),
  });

  const { data: messages = [], refetch } = query;
  const contiguousEnd = getLastContiguousSequenceNumber(messages);
  const gapStart = contiguousEnd < (messages.at(-1)?.sequenceNumber ?? 0) ? contiguousEnd : null;
  useEffect(() => {
    if (gapStart !== null) void refetch();
  }, [gapStart, refetch]);

  return query;
}

export interface EarlierMessages {
  status: 'idle' | 'pending' | 'error' | 'success';
  loadPage(): void;
}

/** Loads the page before the first of `messages`. Sequence numbers start at 1. */
export function useEarlierMessages(channelId: string, messages: Message[]): EarlierMessages {
  const queryClient = useQueryClient();
  const { status, mutate } = useApiMutation('listMessages', {
    onSuccess: ({ items }) => addCachedMessages(queryClient, channelId, items),
  });
  const beforeSequenceNumber = messages[0]?.sequenceNumber ?? 1;
  return {
    status,
    loadPage() {
      if (status === 'pending' || beforeSequenceNumber === 1) return;
      mutate({ params: { id: channelId }, query: { beforeSequenceNumber } });
    },
  };
}
