import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createStyles, sizes, spacing } from './theme';
import { Touchable, type TouchableProps } from './touchable';

/** A tappable row of a full-width list, with its own gutter and divider. */
export function ListRow(props: Omit<TouchableProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <Touchable style={styles.row} {...props} />;
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
