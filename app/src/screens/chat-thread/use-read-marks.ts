import { useIsFocused } from '@react-navigation/native';
import type { ChannelDetail, Message } from '@toile/contract';
import { useEffect } from 'react';

import { useIsInForeground, useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/use-api-mutation';
import { getChannelPeer } from '../../features/chat/channel-peer';
import { getLastContiguousSequenceNumber } from '../../features/chat/message-cache';
import { useServerConnection } from '../../features/notifications/server-connection';

/** Marks the loaded messages as read, but only while the user can see them. */
export function useReadMarks(
  channel: ChannelDetail,
  messages: Message[],
  isLatestVisible: boolean,
): void {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const { isUnreachable } = useServerConnection();
  const { mutate } = useApiMutation('markChannelRead', {
    invalidatedRoutes: ['getBadges', 'listChannels'],
  });

  const { id } = channel;
  const peerId = getChannelPeer(channel).userId;
  const contiguousEnd = getLastContiguousSequenceNumber(messages);
  const sequenceNumber = messages
    .filter((message) => message.senderId === peerId && message.sequenceNumber <= contiguousEnd)
    .at(-1)?.sequenceNumber;
  const canMark = isLatestVisible && isFocused && isInForeground && isOnline && !isUnreachable;

  useEffect(() => {
    if (canMark && sequenceNumber) mutate({ params: { id }, body: { sequenceNumber } });
  }, [canMark, id, sequenceNumber, mutate]);
}
