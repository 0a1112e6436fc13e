import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createStyles, radii, spacing } from './theme';

const ARCH_WIDTH = 120;

/** An icon in an arch, the shape behind each garment in the artwork. */
function EmptyStateIllustration({ icon }: { icon: IconSource }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.arch}>
      <Icon source={icon} size={44} color="accent" strokeWidth={1.1} />
    </View>
  );
}

export interface EmptyStateProps {
  icon: IconSource;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void; isPending?: boolean };
}

/** Fills its parent. Empty, error, offline and not-found states all use it. */
export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <EmptyStateIllustration icon={icon} />
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.description}>
        {description}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxxl,
  },
  arch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ARCH_WIDTH,
    height: 150,
    borderRadius: radii.image,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
    backgroundColor: colors.surface,
  },
  title: { marginTop: spacing.xl },
  description: { marginTop: spacing.xs, maxWidth: 290 },
  action: { marginTop: spacing.gutter },
}));
