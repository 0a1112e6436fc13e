import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from './badge';
import { Icon, type IconSource } from './icon';
import { type ConnectionProps, useOfflineReason } from './offline-reason';
import { type ColorName, createStyles, radii, sizes } from './theme';
import { Touchable } from './touchable';

/** `floating` and `floatingSmall` are discs for use over a photograph. */
export type IconButtonVariant = 'plain' | 'outlined' | 'floating' | 'floatingSmall';

interface IconButtonProps extends ConnectionProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
  style?: StyleProp<ViewStyle>;
}

const SMALL_DISC_SIZE = 32;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isFilled,
  isDisabled,
  requiresConnection,
  badgeCount = 0,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const offlineReason = useOfflineReason(requiresConnection);
  const isUnavailable = isDisabled || offlineReason !== undefined;
  const isSmall = variant === 'floatingSmall';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={badgeCount > 0 ? `${badgeCount} unread` : undefined}
      accessibilityHint={offlineReason}
      disabled={isUnavailable}
      onPress={() => void onPress()}
      hitSlop={isSmall ? (sizes.touchTarget - SMALL_DISC_SIZE) / 2 : undefined}
      style={[styles.button, styles[variant], style]}
    >
      <Icon
        source={icon}
        size={isSmall ? 17 : 23}
        color={isUnavailable ? 'inputBorder' : color}
        isFilled={isFilled}
      />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  plain: {},
  outlined: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  floating: { backgroundColor: colors.background },
  floatingSmall: {
    width: SMALL_DISC_SIZE,
    height: SMALL_DISC_SIZE,
    backgroundColor: colors.background,
  },
  badge: { position: 'absolute', top: 4, right: 2 },
}));
