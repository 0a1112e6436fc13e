import type { ChannelDetail, Image, Message } from '@toile/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';

import { LatestButton } from './latest-button';
import { type MessageActions, MessageRow } from './message-row';
import { type ThreadRow, createThreadRows } from './thread-rows';
import { useMessageMenu } from './use-message-menu';
import { type EarlierMessages, useEarlierMessages } from './use-messages';
import { useReadMarks } from './use-read-marks';
import { getChannelPeer } from '../../features/chat/channel-peer';
import { useOutbox } from '../../features/chat/outbox-provider';
import { PhotoViewer } from '../../features/photos/photo-viewer';
import { useCurrentUser } from '../../features/session/session-context';
import { Button, Column, EmptyState, Text, spacing, useColors } from '../../ui';

const INITIAL_ROW_COUNT = 20;
/** In points from the end. Within it a new message scrolls into view; beyond it a button does that. */
const FOLLOW_DISTANCE = 120;
const SCROLL_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

function EarlierMessagesStatus({ status, loadPage }: EarlierMessages): ReactElement {
  const colors = useColors();
  return (
    <Column hasGutter gap="sm" align="center" style={styles.earlierStatus}>
      {status === 'pending' && (
        <Column accessible role="progressbar" aria-label="Loading earlier messages">
          <ActivityIndicator color={colors.textSecondary} />
        </Column>
      )}
      {status === 'error' && (
        <>
          <Text color="textSecondary" isCentered>
            {"Earlier messages couldn't load"}
          </Text>
          <Button label="Try again" variant="secondary" isSmall onPress={loadPage} />
        </>
      )}
    </Column>
  );
}

function EmptyThread({ channel }: { channel: ChannelDetail }): ReactElement {
  const { name } = getChannelPeer(channel);
  return (
    <ScrollView keyboardDismissMode="interactive" contentContainerStyle={styles.emptyThread}>
      <EmptyState
        icon={MessageCircle}
        title="Start the conversation"
        description={
          channel.role === 'customer'
            ? `Ask ${name} about fabric, fit or timing, or share a photo of what you have in mind.`
            : `Ask ${name} about their project, or share a photo from the studio.`
        }
      />
    </ScrollView>
  );
}

interface MessageListProps {
  channel: ChannelDetail;
  messages: Message[];
}

/** Inverted, so that neither an earlier page nor the keyboard moves the visible messages. */
export const MessageList = observer(function MessageList({
  channel,
  messages,
}: MessageListProps): ReactElement {
  const outbox = useOutbox();
  const userId = useCurrentUser().id;
  const openMenu = useMessageMenu(channel);
  const earlierMessages = useEarlierMessages(channel.id, messages);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [viewedImage, setViewedImage] = useState<Image | null>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  useReadMarks(channel, messages, !isScrolledUp);

  // A message whose response was lost turns up among the stored ones.
  useEffect(() => outbox.removeMessages(messages), [outbox, messages]);

  const unsentMessages = outbox.messages.filter(({ channelId }) => channelId === channel.id);
  const sendingId = unsentMessages
    .filter(({ status }) => status === 'sending')
    .at(-1)?.clientMessageId;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  const actions: MessageActions = { openPhoto: ({ image }) => setViewedImage(image), openMenu };
  const rows = createThreadRows({ userId, messages, unsentMessages });
  if (rows.length === 0) return <EmptyThread channel={channel} />;
  return (
    <Column isFlexible>
      <FlatList
        ref={listRef}
        aria-label="Messages"
        inverted
        data={rows}
        keyExtractor={({ message }) => message.clientMessageId}
        renderItem={({ item }) => <MessageRow row={item} channel={channel} actions={actions} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListFooterComponent={<EarlierMessagesStatus {...earlierMessages} />}
        onEndReached={earlierMessages.status === 'error' ? undefined : earlierMessages.loadPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={SCROLL_POSITION}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.list}
      />
      {isScrolledUp && (
        <LatestButton
          unreadCount={channel.unreadCount}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
      <PhotoViewer
        images={viewedImage ? [viewedImage] : []}
        index={viewedImage ? 0 : null}
        onClose={() => setViewedImage(null)}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs },
  earlierStatus: { paddingVertical: spacing.sm },
  emptyThread: { flexGrow: 1 },
});
