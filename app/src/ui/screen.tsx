import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_MAX_FONT_SCALE, MaxFontScaleContext } from './text';
import { createStyles, spacing } from './theme';

/** The root of every screen. Its header and `ActionBar` handle the safe areas. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

/** The padding that keeps content clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

interface ActionBarProps {
  children: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** Holds the screen's primary action above the home indicator. */
export function ActionBar({ children, onLayout }: ActionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={[styles.actionBar, { paddingBottom: useBottomPadding() }]}>
      <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  actionBar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
