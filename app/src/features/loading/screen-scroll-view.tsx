import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '../../ui';
import { useContentBottomPadding } from '../navigation/use-content-bottom-padding';

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Omits the gutter, the top padding and the gap between children. */
  isFullBleed?: boolean;
}

/** The scrolling body of a screen that is not a list. Pass `useRefreshControl` to refresh it. */
export function ScreenScrollView({ isFullBleed, ...props }: ScreenScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);
  const paddingBottom = useContentBottomPadding();
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, !isFullBleed && styles.padded, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
