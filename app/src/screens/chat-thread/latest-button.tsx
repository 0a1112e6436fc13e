import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';

import { Badge, Icon, Touchable, createStyles, radii, sizes, spacing } from '../../ui';

interface LatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

/** Floats over the list while the user reads earlier messages. */
export function LatestButton({ unreadCount, onPress }: LatestButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label="Go to latest message"
      aria-valuetext={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      onPress={onPress}
      style={styles.button}
    >
      <Badge count={unreadCount} />
      <Icon source={ArrowDown} size={20} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
}));
