import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { TONE_COLORS, type Tone, radii, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface StatusChipProps {
  label: string;
  tone: Tone;
  /** Makes the chip a button, with a chevron. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function StatusChip({
  label,
  tone,
  onPress,
  accessibilityLabel,
}: StatusChipProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.chip, { backgroundColor: useColors()[background] }];
  const text = (
    <Text variant="captionStrong" color={foreground} style={styles.label}>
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
    minHeight: sizes.chip,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
