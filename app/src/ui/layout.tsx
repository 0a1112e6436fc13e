import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  /** Adds the screen's horizontal margin. */
  hasGutter?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  hasGutter,
  style,
  ...props
}: StackProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        hasGutter && styles.gutter,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Column align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

/** A rounded `surface` panel. */
export function Card({ style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.card, style]} {...props} />;
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((colors) => ({
  flexible: { flex: 1, minWidth: 0 },
  gutter: { paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));
