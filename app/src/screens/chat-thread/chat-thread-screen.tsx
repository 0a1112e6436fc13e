import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Composer } from './composer';
import { MessageList } from './message-list';
import { ThreadHeader } from './thread-header';
import { ClosedNotice, UnavailableNotice, UnavailableState } from './thread-notices';
import { ThreadSkeleton } from './thread-skeleton';
import { useChannelQuery } from './use-channel-query';
import { useMessagesQuery } from './use-messages';
import { useIsOnline } from '../../api/connectivity';
import { hasErrorCode, isOutcomeUnknown } from '../../api/request-error';
import { QueryFallback } from '../../features/loading/query-fallback';
import { RefreshBanner } from '../../features/loading/refresh-banner';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useServerConnection } from '../../features/notifications/server-connection';
import {
  COMPACT_MAX_FONT_SCALE,
  Column,
  Header,
  MaxFontScaleContext,
  Screen,
  createStyles,
  spacing,
  useBottomPadding,
} from '../../ui';

export function ChatThreadScreen(props: ScreenProps<'ChatThread'>): ReactElement {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const isOnline = useIsOnline();
  const connection = useServerConnection();
  const channelQuery = useChannelQuery(props);
  const channel = hasErrorCode(channelQuery.error, 'not_found') ? undefined : channelQuery.data;
  const messagesQuery = useMessagesQuery(channel?.id);
  const messages = channel && messagesQuery.data;

  const blockingQuery = channel ? messagesQuery : channelQuery;
  const { error } = blockingQuery;
  const isUnavailable = isOnline && (connection.isUnreachable || isOutcomeUnknown(error));
  const hasFooter = channel !== undefined || error === null || isUnavailable;

  function retryConnection(): void {
    connection.reconnect();
    void blockingQuery.refetch();
  }

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the composer needs no padding for it.
        keyboardVerticalOffset={spacing.sm - bottomPadding}
        style={styles.container}
      >
        {channel ? (
          <ThreadHeader channel={channel} messages={messages ?? []} />
        ) : (
          <Header title="Chat" />
        )}
        {messages && !isOnline && <RefreshBanner query={messagesQuery} />}
        {channel && messages ? (
          <MessageList key={channel.id} channel={channel} messages={messages} />
        ) : (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.fallback}>
            {isUnavailable ? (
              <UnavailableState error={error} onRetry={retryConnection} />
            ) : (
              <QueryFallback
                query={blockingQuery}
                skeleton={<ThreadSkeleton />}
                itemName="conversation"
              />
            )}
          </ScrollView>
        )}
        {hasFooter && (
          <Column gap="sm" style={[styles.footer, { paddingBottom: bottomPadding }]}>
            <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
              {messages && isUnavailable && (
                <UnavailableNotice error={error} onRetry={retryConnection} />
              )}
              {channel?.canSend === false ? (
                <ClosedNotice channel={channel} />
              ) : (
                <Composer channelId={channel?.id} isDisabled={isUnavailable} />
              )}
            </MaxFontScaleContext>
          </Column>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  fallback: { flexGrow: 1 },
  footer: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
