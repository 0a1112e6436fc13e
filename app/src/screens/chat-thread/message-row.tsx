import type { Message } from '@toile/contract';
import type { ReactElement } from 'react';

import { type ThreadRow, isUnsent } from './thread-rows';
import { describeError } from '../../api/error-text';
import { isOutcomeUnknown } from '../../api/request-error';
import { describeMessage } from '../../features/chat/message-text';
import type { UnsentMessage } from '../../features/chat/outbox-store';
import { Photo } from '../../features/photos/photo';
import { UploadPreview } from '../../features/photos/upload-preview';
import {
  Column,
  GARMENT_ASPECT_RATIO,
  Row,
  Text,
  Touchable,
  type TouchableProps,
  createStyles,
  radii,
  sizes,
  spacing,
} from '../../ui';

const PHOTO_WIDTH = 200;
const MIN_PHOTO_ASPECT_RATIO = 2 / 3;
const MAX_PHOTO_ASPECT_RATIO = 3 / 2;

export interface MessageActions {
  openPhoto(message: Message): void;
  openMenu(message: Message): void;
  retryMessage(message: UnsentMessage): void;
  deleteMessage(message: UnsentMessage): void;
}

interface BubbleProps {
  text: string;
  isOwn: boolean;
}

function Bubble({ text, isOwn }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={[styles.bubble, isOwn && styles.ownBubble]}>
      <Text color={isOwn ? 'background' : 'text'} selectable={isOwn}>
        {text}
      </Text>
    </Column>
  );
}

interface SentContentProps {
  message: Message;
  senderName: string;
  isOwn: boolean;
  actions: MessageActions;
}

function SentContent({ message, senderName, isOwn, actions }: SentContentProps): ReactElement {
  const styles = useStyles();
  const { text, image } = message;
  if (message.isErased) {
    return (
      <Column style={[styles.bubble, styles.erasedBubble]}>
        <Text color="textSecondary">{describeMessage(message)}</Text>
      </Column>
    );
  }

  const openMenu = (): void => actions.openMenu(message);
  const menuProps: TouchableProps = isOwn
    ? {}
    : {
        onLongPress: openMenu,
        accessibilityActions: [{ name: 'longpress', label: 'Report or block' }],
        onAccessibilityAction: openMenu,
      };
  return (
    <>
      {image && (
        <Touchable
          aria-label={`Photo from ${senderName}`}
          onPress={() => actions.openPhoto(message)}
          {...menuProps}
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
      {text !== '' && isOwn && <Bubble text={text} isOwn />}
      {text !== '' && !isOwn && (
        <Touchable
          role={undefined}
          aria-label={`${senderName}: ${text}`}
          style={styles.bubbleTarget}
          {...menuProps}
        >
          <Bubble text={text} isOwn={false} />
        </Touchable>
      )}
    </>
  );
}

interface UnsentContentProps {
  message: UnsentMessage;
  actions: MessageActions;
}

function UnsentContent({ message, actions }: UnsentContentProps): ReactElement {
  const styles = useStyles();
  const { clientMessageId: key, text, photoUri: localUri, status, error } = message;
  const progress = message.uploadProgress ?? 0;
  const isRefused = error !== undefined && !isOutcomeUnknown(error);
  return (
    <>
      {localUri !== undefined && (
        <UploadPreview
          photo={
            status === 'sending'
              ? { key, localUri, status: 'uploading', progress }
              : { key, localUri, status: 'uploaded', url: localUri }
          }
          width={PHOTO_WIDTH}
          height={PHOTO_WIDTH / GARMENT_ASPECT_RATIO}
          radius={radii.card}
        />
      )}
      {text !== '' && <Bubble text={text} isOwn />}
      {status === 'sending' ? (
        <Text variant="micro" color="textSecondary" style={styles.caption}>
          Sending…
        </Text>
      ) : (
        <Row gap="md" justify="flex-end" isWrapping style={styles.failure}>
          <Text role="alert" variant="caption" color="danger">
            {isRefused ? describeError(error).title : 'Not sent'}
          </Text>
          <Touchable onPress={() => actions.deleteMessage(message)} style={styles.failureAction}>
            <Text variant="captionStrong" color="textSecondary">
              Delete
            </Text>
          </Touchable>
          <Touchable onPress={() => actions.retryMessage(message)} style={styles.failureAction}>
            <Text variant="captionStrong">Retry</Text>
          </Touchable>
        </Row>
      )}
    </>
  );
}

interface MessageRowProps {
  row: ThreadRow;
  peerName: string;
  actions: MessageActions;
}

export function MessageRow({ row, peerName, actions }: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { message, isOwn, dayLabel, isEndOfRun, caption } = row;
  return (
    <Column hasGutter style={isEndOfRun ? styles.lastInRun : styles.inRun}>
      {dayLabel !== null && (
        <Text role="heading" variant="caption" color="textSecondary" isCentered style={styles.day}>
          {dayLabel}
        </Text>
      )}
      <Column gap="xs" style={isOwn ? styles.ownContent : styles.peerContent}>
        {isUnsent(message) ? (
          <UnsentContent message={message} actions={actions} />
        ) : (
          <SentContent
            message={message}
            senderName={isOwn ? 'you' : peerName}
            isOwn={isOwn}
            actions={actions}
          />
        )}
        {caption !== null && (
          <Text variant="micro" color="textSecondary" style={styles.caption}>
            {caption}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  inRun: { paddingBottom: spacing.xs },
  lastInRun: { paddingBottom: spacing.sm },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  ownContent: { alignItems: 'flex-end', paddingLeft: spacing.xxxl },
  peerContent: { alignItems: 'flex-start', paddingRight: spacing.xxxl },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  bubbleTarget: { maxWidth: '100%' },
  ownBubble: { backgroundColor: colors.text },
  erasedBubble: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  caption: { paddingHorizontal: spacing.xs },
  failure: { rowGap: 0, marginVertical: -spacing.xs },
  failureAction: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
}));
