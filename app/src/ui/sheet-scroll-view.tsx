import { type ComponentRef, type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from './theme';
import { ScrollToViewContext, useScrollToView } from './use-scroll-to-view';

/** Scrolls to the focused field once the keyboard has reduced the sheet's height. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const { scrollViewRef, contentRef, scrollToView } =
    useScrollToView<ComponentRef<typeof ScrollView>>();

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
