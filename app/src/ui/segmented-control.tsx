import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from './choice-chips';
import { Text } from './text';
import { createStyles, radii, sizes, spacing } from './theme';
import { Touchable } from './touchable';

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A pill with two or three short choices, such as a unit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="captionStrong" color={isSelected ? 'background' : 'textSecondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.smallControl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
