import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Text, sizes, spacing } from '../../ui';

const RESEND_DELAY_SECONDS = 30;
const MILLISECONDS_PER_SECOND = 1000;

/** Counts down from mounting. It reads the clock, since timers stop while the mail app is open. */
function useRemainingSeconds(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / MILLISECONDS_PER_SECOND);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
      if (elapsedSeconds >= durationSeconds) clearInterval(timer);
    }, MILLISECONDS_PER_SECOND);
    return () => clearInterval(timer);
  }, [durationSeconds]);
  return remainingSeconds;
}

interface ResendButtonProps {
  isPending: boolean;
  onPress: () => void;
}

/** A countdown that becomes a button. Change its `key` to restart the countdown. */
export function ResendButton({ isPending, onPress }: ResendButtonProps): ReactElement {
  const remainingSeconds = useRemainingSeconds(RESEND_DELAY_SECONDS);
  return (
    <Row isWrapping style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        No email? Check spam.
      </Text>
      {remainingSeconds > 0 ? (
        <Text variant="captionStrong" color="textSecondary" isTabular>
          {`Resend in ${remainingSeconds} s`}
        </Text>
      ) : (
        <Button
          label="Resend code"
          variant="plain"
          isSmall
          isPending={isPending}
          requiresConnection
          onPress={onPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  hint: { flexShrink: 1 },
});
