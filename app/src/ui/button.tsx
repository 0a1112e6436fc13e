import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './icon';
import { type ConnectionProps, useOfflineReason } from './offline-reason';
import { Text } from './text';
import { type ColorName, radii, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface Palette {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const PALETTES = {
  primary: { label: 'background', fill: 'text' },
  secondary: { label: 'text', border: 'inputBorder' },
  destructive: { label: 'background', fill: 'danger' },
  plain: { label: 'text' },
} satisfies Record<string, Palette>;

const DISABLED_PALETTE: Palette = { label: 'inputBorder', fill: 'surface' };

export interface ButtonProps extends ConnectionProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  isSmall?: boolean;
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isSmall,
  icon,
  isDisabled,
  isPending,
  requiresConnection,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const offlineReason = useOfflineReason(requiresConnection);
  const isUnavailable = isDisabled || offlineReason !== undefined;
  const palette: Palette = isUnavailable ? DISABLED_PALETTE : PALETTES[variant];
  const isPlain = variant === 'plain';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      accessibilityHint={offlineReason}
      disabled={isUnavailable || isPending}
      onPress={() => void onPress()}
      hitSlop={isSmall ? spacing.xs : undefined}
      style={[
        styles.button,
        isSmall && styles.small,
        isPlain && styles.plain,
        !isPlain && palette.fill && { backgroundColor: colors[palette.fill] },
        palette.border && { borderWidth: 1, borderColor: colors[palette.border] },
        style,
      ]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden size="small" color={colors[palette.label]} />
      ) : (
        icon && <Icon source={icon} size={isSmall ? 16 : 18} color={palette.label} />
      )}
      <Text
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={palette.label}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.smallControl, paddingHorizontal: spacing.lg },
  plain: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
