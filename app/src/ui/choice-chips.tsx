import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { createStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  options: readonly Option<Value>[];
  /** One value for a single choice, or an array for multiple choices. */
  selection: Value | readonly Value[] | undefined;
  onPress: (value: Value) => void;
  /** One horizontally scrolling line with its own gutter, instead of wrapped lines. */
  isScrollable?: boolean;
}

export function ChoiceChips<Value extends string>({
  options,
  selection,
  onPress,
  isScrollable,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const isMultiple = Array.isArray(selection);
  const chips = options.map(({ value, label }) => {
    const isSelected = isMultiple ? selection.includes(value) : selection === value;
    return (
      <Touchable
        key={value}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        hitSlop={spacing.xs}
        onPress={() => onPress(value)}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <Text variant="captionStrong" color={isSelected ? 'background' : 'text'}>
          {label}
        </Text>
      </Touchable>
    );
  });

  if (!isScrollable) {
    return (
      <Row gap="sm" isWrapping>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.smallControl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
