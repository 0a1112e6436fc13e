import { formatMeasurement } from '@toile/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Row,
  Text,
  Touchable,
  createStyles,
  playSelectionHaptic,
  radii,
  sizes,
  spacing,
} from '../../ui';

/** The keys and the gap above them. */
export const FRACTION_KEYS_HEIGHT = sizes.touchTarget + spacing.sm;

const KEY_GAP = 6;
const FRACTIONS = [
  { value: 1 / 8, name: 'One eighth' },
  { value: 1 / 4, name: 'One quarter' },
  { value: 3 / 8, name: 'Three eighths' },
  { value: 1 / 2, name: 'One half' },
  { value: 5 / 8, name: 'Five eighths' },
  { value: 3 / 4, name: 'Three quarters' },
  { value: 7 / 8, name: 'Seven eighths' },
];

/** At this width each key, with its hit slop, is one touch target wide. */
const MIN_ROW_WIDTH = FRACTIONS.length * sizes.touchTarget - KEY_GAP;

interface FractionKeysProps {
  /** In inches. The keys are disabled until there is a value. */
  value: number | undefined;
  onChange: (value: number) => void;
}

/** Each key replaces the fractional part of `value`; the selected key removes it. */
export function FractionKeys({ value, onChange }: FractionKeysProps): ReactElement {
  const styles = useStyles();
  const isDisabled = value === undefined;
  const wholeInches = Math.floor(value ?? 0);
  const idleColor = isDisabled ? 'inputBorder' : 'text';
  // On a narrow phone the row extends into the gutters.
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const missingWidth = Math.max(0, MIN_ROW_WIDTH - contentWidth);
  const marginHorizontal = -Math.min(missingWidth / 2, spacing.md);
  return (
    <Row style={[styles.row, { marginHorizontal }]}>
      {FRACTIONS.map((fraction) => {
        const isSelected = value === wholeInches + fraction.value;
        return (
          <Touchable
            key={fraction.name}
            aria-label={fraction.name}
            aria-selected={isSelected}
            disabled={isDisabled}
            hitSlop={KEY_GAP / 2}
            onPress={() => {
              playSelectionHaptic();
              onChange(isSelected ? wholeInches : wholeInches + fraction.value);
            }}
            style={[styles.key, isSelected && styles.selectedKey]}
          >
            <Text variant="headline" color={isSelected ? 'accent' : idleColor}>
              {formatMeasurement(fraction.value, 'in')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  selectedKey: { backgroundColor: colors.accentSurface },
}));
