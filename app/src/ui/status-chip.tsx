import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { COMPACT_MAX_FONT_SCALE, Text } from './text';
import { TONE_COLORS, type Tone, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface StatusChipProps {
  label: string;
  tone: Tone;
  /** Makes the chip a button, with a chevron. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** Keeps its width, up to its parent's. Beside long text, put both in a wrapping `Row`. */
export function StatusChip({
  label,
  tone,
  onPress,
  accessibilityLabel,
}: StatusChipProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.chip, { backgroundColor: useColors()[background] }];
  const text = (
    <Text
      variant="captionStrong"
      color={foreground}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.label}
    >
      {label}
    </Text>
  );
  if (!onPress) return <View style={style}>{text}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} hitSlop={spacing.sm} style={style}>
      {text}
      <Icon source={ChevronDown} size={14} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.chip,
    paddingHorizontal: 11,
    paddingVertical: 2,
    // A pill on one line, without cutting the corners of a second.
    borderRadius: spacing.lg,
  },
  label: { flexShrink: 1 },
});
