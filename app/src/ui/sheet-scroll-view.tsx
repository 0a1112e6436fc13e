import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  useNativeGesture,
} from 'react-native-gesture-handler';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from './theme';
import { type DismissOptions, useDismissGesture } from './use-dismiss-gesture';
import { ScrollToViewContext, useScrollToView } from './use-scroll-to-view';

/** Long enough for a control that scrolls, such as the calendar's month wheel, to start first. */
const DRAG_ACTIVATION_DISTANCE = 16;

/**
 * A sheet's content. A downward drag dismisses the sheet while the content is at its top and the
 * keyboard is closed. The focused field is scrolled to once the keyboard has reduced the height.
 */
export function SheetScrollView({
  children,
  ...dismissOptions
}: DismissOptions & { children: ReactNode }): ReactElement {
  const { scrollViewRef, contentRef, scrollToView } =
    useScrollToView<ComponentRef<typeof ScrollView>>();
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  const [isAtTop, setIsAtTop] = useState(true);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const dismissGesture = useDismissGesture({
    ...dismissOptions,
    testID: 'sheet-content-drag',
    isEnabled: isAtTop && !isKeyboardVisible,
    activationDistance: DRAG_ACTIVATION_DISTANCE,
  });
  const scrollGesture = useNativeGesture();
  // The content scrolls only once `dismissGesture` has failed.
  const gesture = useExclusiveGestures(dismissGesture, scrollGesture);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < 1)}
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </ScrollView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
