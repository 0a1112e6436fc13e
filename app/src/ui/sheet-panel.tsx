import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from './layout';
import { useBottomPadding } from './screen';
import { SheetScrollView } from './sheet-scroll-view';
import { COMPACT_MAX_FONT_SCALE, MaxFontScaleContext, Text } from './text';
import { MOTION_DURATION_MS, createStyles, radii, spacing } from './theme';
import { useDismissGesture } from './use-dismiss-gesture';
import { useHardwareBack } from './use-hardware-back';

export interface SheetPanelProps {
  isOpen: boolean;
  /** Called on a backdrop tap, a downward drag and the back button. The owner may decline. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** At the end of the title's line. */
  accessory?: ReactNode;
  /** Pinned under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** For content that is long enough to scroll under the footer. */
  hasFooterDivider?: boolean;
  /** For a list: `children` fill a full-height sheet, without padding, and scroll themselves. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  accessory,
  footer,
  hasFooterDivider,
  isFullHeight,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const windowHeight = useWindowDimensions().height;
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    Keyboard.dismiss();
    openFraction.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, openFraction]);
  useHardwareBack(isOpen, onClose);

  // A screen reader's focus would stay on the control that opened the sheet, which is now hidden.
  const headingRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(() => {
      if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  const dismissOptions = { dragOffset, onDismiss: onClose };
  const headerGesture = useDismissGesture({ ...dismissOptions, testID: 'sheet-header-drag' });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          // Otherwise VoiceOver taps the backdrop's centre, which a tall panel covers.
          onAccessibilityTap={onClose}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - bottomPadding}
        style={[styles.container, { paddingTop: top + spacing.md }]}
      >
        <Animated.View
          role="dialog"
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { paddingBottom: bottomPadding },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={headerGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.grabber} />
              <Row gap="md">
                <View ref={headingRef} accessible role="heading" style={styles.fill}>
                  <Text
                    variant="title"
                    numberOfLines={3}
                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  >
                    {title}
                  </Text>
                </View>
                {accessory}
              </Row>
              {subtitle ? (
                <Text
                  color="textSecondary"
                  numberOfLines={3}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <SheetScrollView {...dismissOptions}>{children}</SheetScrollView>
          )}
          {footer ? (
            <Column
              hasGutter
              gap="sm"
              style={[styles.footer, hasFooterDivider && styles.dividedFooter]}
            >
              <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  header: { gap: 2, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.mark,
  },
  footer: { paddingTop: spacing.sm },
  dividedFooter: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
