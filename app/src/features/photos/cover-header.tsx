import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoScrim } from './photo-scrim';
import { useIsOnline } from '../../api/connectivity';
import { FloatingHeader, MOTION_DURATION_MS, Text, createStyles, sizes, spacing } from '../../ui';
import { RefreshBanner } from '../loading/refresh-banner';

/** The back button and its margins. */
const TITLE_INSET = spacing.md + sizes.touchTarget + spacing.sm;

function useHasBanner(query: { isRefetchError: boolean }): boolean {
  return !useIsOnline() || query.isRefetchError;
}

function useHeaderHeight(): number {
  return useSafeAreaInsets().top + sizes.control;
}

/** The height of the content that a `CoverHeader` with this `query` covers. */
export function useCoverHeaderOverlap(query: { isRefetchError: boolean }): number {
  const height = useHeaderHeight();
  return useHasBanner(query) ? 0 : height;
}

/** Pass `onScroll` to the content that starts with a cover of `coverHeight`. */
export function useCoverScroll(coverHeight: number): {
  isPastCover: boolean;
  onScroll: NonNullable<ScrollViewProps['onScroll']>;
} {
  const threshold = coverHeight - useHeaderHeight();
  const [isPastCover, setIsPastCover] = useState(false);
  return {
    isPastCover,
    onScroll: ({ nativeEvent }) => setIsPastCover(nativeEvent.contentOffset.y > threshold),
  };
}

/** Darkens the top of any photograph enough for a light status bar. */
function StatusBarScrim(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <PhotoScrim />
    </>
  );
}

interface CoverHeaderProps {
  /** Shown once the cover has scrolled away. */
  title: string;
  query: ComponentProps<typeof RefreshBanner>['query'];
  isPastCover: boolean;
  /** False if the cover is a plain surface, on which the status bar is legible. */
  hasPhoto?: boolean;
  /** At most two `floating` icon buttons. */
  children: ReactNode;
}

/**
 * Floats over a cover and turns opaque once that has scrolled away. While it carries the refresh
 * banner it is opaque and takes its own space. Render it before the content.
 */
export function CoverHeader({
  title,
  query,
  isPastCover,
  hasPhoto = true,
  children,
}: CoverHeaderProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const height = useHeaderHeight();
  const hasBanner = useHasBanner(query);
  const isOpaque = isPastCover || hasBanner;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View style={[styles.header, !hasBanner && styles.overlay]}>
      <View aria-hidden style={{ height, pointerEvents: isOpaque ? 'auto' : 'none' }}>
        {hasPhoto && !isOpaque && <StatusBarScrim />}
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.bar, { paddingTop: top }, fadeStyle]}
        >
          {isOpaque && (
            <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          )}
        </Animated.View>
      </View>
      <RefreshBanner query={query} />
      <FloatingHeader>{children}</FloatingHeader>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { zIndex: 1, pointerEvents: 'box-none' },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: {
    justifyContent: 'center',
    paddingLeft: TITLE_INSET,
    paddingRight: TITLE_INSET + sizes.touchTarget + spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
