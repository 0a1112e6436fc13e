import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonVariant } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { sizes, spacing } from './theme';

const HEADER_MAX_FONT_SCALE = 1.4;

export function BackButton({ variant }: { variant?: IconButtonVariant }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderProps {
  title?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, leading = <BackButton />, children }: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { marginTop: top }]}>
      <Row style={styles.side}>{leading}</Row>
      {title ? (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={children ? styles.titleBesideActions : styles.title}
        >
          {title}
        </Text>
      ) : null}
      <Row justify="flex-end" style={styles.side}>
        {children}
      </Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  isWordmark?: boolean;
  children?: ReactNode;
}

/** The large header of a tab's root screen. */
export function TabHeader({ title, isWordmark, children }: TabHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.tabHeader, { marginTop: top }]}>
      <Text
        role="heading"
        variant={isWordmark ? 'wordmark' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** A back button and `floating` icon buttons over a full-bleed photograph. Render it last. */
export function FloatingHeader({ children }: { children?: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.floatingHeader, { top: top + spacing.xs }]}>
      <BackButton variant="floating" />
      <Row gap="sm">{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, paddingHorizontal: spacing.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  title: { flexShrink: 1 },
  titleBesideActions: { maxWidth: '62%' },
  tabHeader: { minHeight: 56, paddingLeft: spacing.gutter, paddingRight: 10 },
  tabTitle: { flex: 1, paddingTop: spacing.xs },
  floatingHeader: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
