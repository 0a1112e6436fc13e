import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Bubble, MessageCaption, PHOTO_WIDTH } from './message-parts';
import { describeError } from '../../api/error-text';
import { isOutcomeUnknown } from '../../api/request-error';
import { useOutbox } from '../../features/chat/outbox-provider';
import type { UnsentMessage } from '../../features/chat/outbox-store';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { UploadPreview } from '../../features/photos/upload-preview';
import {
  GARMENT_ASPECT_RATIO,
  Row,
  Text,
  Touchable,
  radii,
  sizes,
  spacing,
  useAnnouncement,
  useDialogs,
} from '../../ui';

function FailureActions({ message }: { message: UnsentMessage }): ReactElement {
  const outbox = useOutbox();
  const { askConfirmation } = useDialogs();
  const { runIfOnline } = useWriteGuard();
  const { error } = message;
  const isRefused = error !== undefined && !isOutcomeUnknown(error);
  const failureText = isRefused ? describeError(error).title : 'Not sent';
  useAnnouncement(failureText);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this message?',
      description: "It hasn't been sent and will be lost.",
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) outbox.removeMessages([message]);
  }

  return (
    <Row justify="flex-end" isWrapping style={styles.failure}>
      <Text role="alert" variant="caption" color="danger">
        {failureText}
      </Text>
      <Touchable onPress={() => void confirmDeletion()} style={styles.action}>
        <Text variant="captionStrong" color="textSecondary">
          Delete
        </Text>
      </Touchable>
      <Touchable
        onPress={() => runIfOnline(() => outbox.retryMessage(message))}
        style={styles.action}
      >
        <Text variant="captionStrong">Retry</Text>
      </Touchable>
    </Row>
  );
}

/** A message that is being sent or has failed. */
export const UnsentContent = observer(function UnsentContent({
  message,
}: {
  message: UnsentMessage;
}): ReactElement {
  const { clientMessageId: key, text, photoUri: localUri } = message;
  const progress = useOutbox().uploadProgress.get(key) ?? 0;
  const isSending = message.status === 'sending';
  return (
    <>
      {localUri !== undefined && (
        <UploadPreview
          // A failed photo is drawn with no overlay, since its actions are underneath.
          photo={
            isSending && !message.imageUrl
              ? { key, localUri, status: 'uploading', progress }
              : { key, localUri, status: 'uploaded', url: localUri }
          }
          width={PHOTO_WIDTH}
          height={PHOTO_WIDTH / GARMENT_ASPECT_RATIO}
          radius={radii.card}
        />
      )}
      {text !== '' && <Bubble text={text} variant="own" />}
      {isSending ? <MessageCaption text="Sending…" /> : <FailureActions message={message} />}
    </>
  );
});

const styles = StyleSheet.create({
  failure: { columnGap: spacing.md, marginVertical: -spacing.xs },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
