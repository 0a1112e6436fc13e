import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import {
  ActionBar,
  ScrollToViewContext,
  spacing,
  useBottomPadding,
  useScrollToView,
} from '../../ui';

/** Room under the focused field for its hint or error. */
const FIELD_MESSAGE_HEIGHT = 40;

interface FormBodyProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Usually a `SubmitButton`. */
  footer: ReactNode;
  /** The height of controls under the focused field that must also clear the keyboard. */
  accessoryHeight?: number;
  children: ReactNode;
}

/** Scrolling fields and a pinned footer. The focused field and the footer stay above the keyboard. */
export function FormBody({
  footer,
  accessoryHeight = 0,
  refreshControl,
  children,
}: FormBodyProps): ReactElement {
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView<KeyboardAwareScrollViewRef>();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so the footer needs no padding for it.
  const coveredPadding = useBottomPadding() - spacing.md;
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - coveredPadding + FIELD_MESSAGE_HEIGHT + accessoryHeight}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredPadding }}>
        <ActionBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ActionBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
});
