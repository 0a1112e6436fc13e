import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { OFFLINE_TITLE, describeError } from '../../api/error-text';
import {
  COMPACT_MAX_FONT_SCALE,
  Icon,
  Row,
  Text,
  Touchable,
  createStyles,
  spacing,
  useAnnouncement,
} from '../../ui';
import { countDaysUntil, formatShortDate, formatTime } from '../formatting/dates';

type RefreshState = Pick<UseQueryResult, 'dataUpdatedAt' | 'error' | 'isRefetchError'> & {
  refetch: () => unknown;
};

function describeLastUpdate(dataUpdatedAt: number): string {
  const instant = new Date(dataUpdatedAt).toISOString();
  return countDaysUntil(instant) === 0
    ? `Last updated at ${formatTime(instant)}`
    : `Last updated on ${formatShortDate(instant)}`;
}

/** Shown above cached content while the phone is offline or the last refresh failed. */
export function RefreshBanner({ query }: { query: RefreshState }): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const errorTitle = query.isRefetchError ? describeError(query.error).title : undefined;
  useAnnouncement(isFocused && isOnline ? errorTitle : undefined);
  if (isOnline && !errorTitle) return null;

  return (
    <Row role="alert" aria-live="polite" gap="sm" hasGutter style={styles.banner}>
      <Icon source={isOnline ? CircleAlert : WifiOff} size={17} color="warning" />
      <Row isFlexible isWrapping style={styles.texts}>
        <Text
          variant="captionStrong"
          color="warning"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.text}
        >
          {isOnline ? errorTitle : OFFLINE_TITLE}
        </Text>
        {!isOnline && query.dataUpdatedAt > 0 && (
          <Text
            variant="caption"
            color="warning"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.text}
          >
            {describeLastUpdate(query.dataUpdatedAt)}
          </Text>
        )}
      </Row>
      {isOnline && (
        <Touchable hitSlop={spacing.lg} onPress={() => query.refetch()}>
          <Text
            variant="captionStrong"
            color="warning"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.action}
          >
            Try again
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { paddingVertical: 10, backgroundColor: colors.warningSurface },
  texts: { columnGap: spacing.sm },
  text: { flexShrink: 1 },
  action: { textDecorationLine: 'underline' },
}));
