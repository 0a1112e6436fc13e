import type { Channel, Message } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Bubble, MessageCaption, PHOTO_WIDTH } from './message-parts';
import { type ThreadRow, describeDelivery, formatDayAndTime, isUnsent } from './thread-rows';
import { UnsentContent } from './unsent-content';
import { getChannelPeer } from '../../features/chat/channel-peer';
import { describeMessage } from '../../features/chat/message-text';
import { Photo } from '../../features/photos/photo';
import { Column, Text, Touchable, type TouchableProps, radii, spacing } from '../../ui';

const MIN_PHOTO_ASPECT_RATIO = 2 / 3;
const MAX_PHOTO_ASPECT_RATIO = 3 / 2;

export interface MessageActions {
  openPhoto(message: Message): void;
  openMenu(message: Message): void;
}

interface SentContentProps {
  message: Message;
  senderName: string;
  isOwn: boolean;
  actions: MessageActions;
}

function SentContent({ message, senderName, isOwn, actions }: SentContentProps): ReactElement {
  const { text, image } = message;
  if (message.isErased) return <Bubble text={describeMessage(message)} variant="erased" />;

  const openMenu = (): void => actions.openMenu(message);
  const menuProps: TouchableProps = {
    onLongPress: openMenu,
    accessibilityActions: [{ name: 'longpress', label: 'More options' }],
    onAccessibilityAction: openMenu,
  };
  return (
    <>
      {image && (
        <Touchable
          aria-label={`Photo from ${senderName}`}
          onPress={() => actions.openPhoto(message)}
          // The menu has no action for the user's own photo.
          {...(!isOwn && menuProps)}
        >
          <Photo
            image={image}
            width={PHOTO_WIDTH}
            aspectRatio={Math.min(
              Math.max(image.width / image.height, MIN_PHOTO_ASPECT_RATIO),
              MAX_PHOTO_ASPECT_RATIO,
            )}
            radius={radii.card}
          />
        </Touchable>
      )}
      {text !== '' && (
        <Touchable
          role={undefined}
          aria-label={`${senderName}: ${text}`}
          style={styles.bubbleTarget}
          {...menuProps}
        >
          <Bubble text={text} variant={isOwn ? 'own' : 'peer'} onLinkLongPress={openMenu} />
        </Touchable>
      )}
    </>
  );
}

interface MessageRowProps {
  row: ThreadRow;
  channel: Channel;
  actions: MessageActions;
}

export function MessageRow({ row, channel, actions }: MessageRowProps): ReactElement {
  const { message, isOwn, hasSeparator, isEndOfRun, isLatest } = row;
  return (
    <Column hasGutter style={isEndOfRun ? styles.lastInRun : styles.inRun}>
      {hasSeparator && (
        <Text
          role="heading"
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.separator}
        >
          {formatDayAndTime(message.createdAt)}
        </Text>
      )}
      <Column gap="xs" style={isOwn ? styles.ownContent : styles.peerContent}>
        {isUnsent(message) ? (
          <UnsentContent message={message} />
        ) : (
          <>
            <SentContent
              message={message}
              senderName={isOwn ? 'you' : getChannelPeer(channel).name}
              isOwn={isOwn}
              actions={actions}
            />
            {isOwn && isLatest && <MessageCaption text={describeDelivery(message, channel)} />}
          </>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  inRun: { paddingBottom: spacing.xs },
  lastInRun: { paddingBottom: spacing.sm },
  separator: { paddingVertical: spacing.md },
  ownContent: { alignItems: 'flex-end', paddingLeft: spacing.xxxl },
  peerContent: { alignItems: 'flex-start', paddingRight: spacing.xxxl },
  bubbleTarget: { maxWidth: '100%' },
});
