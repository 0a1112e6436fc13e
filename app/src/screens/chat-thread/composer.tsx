import { LIMITS } from '@toile/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { useOutbox } from '../../features/chat/outbox-provider';
import { usePushPrompt } from '../../features/notifications/use-push-prompt';
import { usePhotoPicker } from '../../features/photos/use-photo-picker';
import {
  Column,
  IconButton,
  MAX_FONT_SCALE,
  Row,
  Text,
  createStyles,
  fonts,
  playSelectionHaptic,
  sizes,
  spacing,
  useTextInputColors,
} from '../../ui';

const MAX_PHOTO_COUNT = 4;
/** The counter appears once a message is this long. */
const COUNTER_THRESHOLD = LIMITS.messageTextLength - 200;

function LengthCounter({ length }: { length: number }): ReactElement {
  const styles = useStyles();
  const isTooLong = length > LIMITS.messageTextLength;
  const countText = `${length}/${LIMITS.messageTextLength}`;
  return (
    <Text
      variant="caption"
      color={isTooLong ? 'danger' : 'textSecondary'}
      isTabular
      style={styles.counter}
    >
      {isTooLong ? `Too long · ${countText}` : countText}
    </Text>
  );
}

interface ComposerProps {
  /** Undefined until the channel is open. */
  channelId: string | undefined;
  isDisabled: boolean;
}

/** The only reader of the draft, so typing re-renders nothing else. Offline it stays editable. */
export const Composer = observer(function Composer({
  channelId,
  isDisabled,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const inputColors = useTextInputColors();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const openPhotoPicker = usePhotoPicker();
  const offerNotifications = usePushPrompt();

  const isEditable = channelId !== undefined && !isDisabled;
  const draft = (channelId && outbox.drafts[channelId]) ?? '';
  const text = draft.trim().normalize();
  const canAttach = isEditable && isOnline;
  const canSend = canAttach && text !== '' && text.length <= LIMITS.messageTextLength;

  function sendMessages(contents: { text: string; photoUri?: string }[]): void {
    if (channelId === undefined) return;
    playSelectionHaptic();
    for (const content of contents) void outbox.sendMessage(channelId, content);
    void offerNotifications();
  }

  function setDraft(value: string): void {
    if (channelId !== undefined) outbox.setDraft(channelId, value);
  }

  function sendDraft(): void {
    sendMessages([{ text }]);
    setDraft('');
  }

  function pickPhotos(): void {
    openPhotoPicker({
      maxCount: MAX_PHOTO_COUNT,
      onPicked: (uris) => sendMessages(uris.map((photoUri) => ({ text: '', photoUri }))),
    });
  }

  return (
    <Column gap="xs">
      {text.length >= COUNTER_THRESHOLD && <LengthCounter length={text.length} />}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon={ImageIcon}
          label="Send photos"
          isDisabled={!canAttach}
          onPress={pickPhotos}
        />
        <TextInput
          aria-label="Message"
          aria-disabled={!isEditable}
          placeholder="Message"
          value={draft}
          onChangeText={setDraft}
          editable={isEditable}
          multiline
          autoCapitalize="sentences"
          autoComplete="off"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputColors}
          style={[styles.input, !isEditable && styles.disabledInput]}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          color="background"
          isDisabled={!canSend}
          onPress={sendDraft}
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
        />
      </Row>
    </Column>
  );
});

const useStyles = createStyles((colors) => ({
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 110,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    borderColor: colors.inputBorder,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 22,
    color: colors.text,
  },
  disabledInput: {
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    color: colors.textSecondary,
  },
  sendButton: { marginLeft: spacing.xs, backgroundColor: colors.surface },
  enabledSendButton: { backgroundColor: colors.text },
}));
