import type { Channel } from '@toile/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getChannelPeer } from '../../features/chat/channel-peer';
import { describeMessage } from '../../features/chat/message-text';
import { useOutbox } from '../../features/chat/outbox-provider';
import { formatAge } from '../../features/formatting/dates';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Avatar } from '../../features/photos/avatar';
import { Badge, Column, ListRow, Row, Text } from '../../ui';

export const AVATAR_SIZE = 48;

function describeLastMessage({ lastMessage }: Channel, peerId: string): string {
  if (!lastMessage) return 'No messages yet';
  const text = describeMessage(lastMessage).replace(/\s+/g, ' ');
  return lastMessage.senderId === peerId ? text : `You: ${text}`;
}

export const ChannelRow = observer(function ChannelRow({
  channel,
}: {
  channel: Channel;
}): ReactElement {
  const navigation = useAppNavigation();
  const hasFailedMessage = useOutbox().messages.some(
    ({ channelId, status }) => channelId === channel.id && status === 'failed',
  );
  const { lastMessage, unreadCount } = channel;
  const peer = getChannelPeer(channel);
  const isUnread = unreadCount > 0;
  const summary = hasFailedMessage ? 'Message not sent' : describeLastMessage(channel, peer.userId);
  const summaryColor = isUnread ? 'text' : 'textSecondary';

  return (
    <ListRow
      aria-label={peer.name}
      aria-valuetext={isUnread ? `${unreadCount} unread. ${summary}` : summary}
      onPress={() => navigation.navigate('ChatThread', { channelId: channel.id })}
    >
      <Avatar name={peer.name} imageUrl={peer.imageUrl} size={AVATAR_SIZE} />
      <Column isFlexible style={styles.texts}>
        <Row gap="sm" align="baseline">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.flexibleText}>
            {peer.name}
          </Text>
          {lastMessage && (
            <Text variant="caption" color={isUnread ? 'accent' : 'textSecondary'}>
              {formatAge(lastMessage.createdAt)}
            </Text>
          )}
        </Row>
        <Row gap="sm">
          <Text
            color={hasFailedMessage ? 'danger' : summaryColor}
            numberOfLines={1}
            style={styles.flexibleText}
          >
            {summary}
          </Text>
          <Badge count={unreadCount} />
        </Row>
      </Column>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  texts: { gap: 2 },
  flexibleText: { flex: 1 },
});
