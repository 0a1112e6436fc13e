import { type MeasurementKey, type MeasurementUnit, formatMeasurement } from '@toile/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FractionKeys } from './fraction-keys';
import { parseMeasurementValue } from './measurement-input';
import { OTHER_UNITS, formatMeasurementWithUnit } from './measurement-labels';
import { convertToTapeValue } from './tape-value';
import { Column, Row, Text, TextField, type TextFieldProps } from '../../ui';

function formatInOtherUnit(value: number, unit: MeasurementUnit): string {
  const otherUnit = OTHER_UNITS[unit];
  return formatMeasurementWithUnit(convertToTapeValue(value, unit, otherUnit), otherUnit);
}

export interface MeasurementFieldProps extends Omit<TextFieldProps, 'trailing'> {
  unit: MeasurementUnit;
  /** Absent for a custom measurement. */
  measurementKey?: MeasurementKey;
  onChangeText: (text: string) => void;
  /** False hides the keys that a value in inches has. */
  hasFractionKeys?: boolean;
  /** Beside the box, on either side. */
  before?: ReactNode;
  after?: ReactNode;
}

/** A length, kept exactly as typed, with its value in the other unit. */
export function MeasurementField({
  unit,
  measurementKey,
  hasFractionKeys = true,
  before,
  after,
  ...fieldProps
}: MeasurementFieldProps): ReactElement {
  const value = parseMeasurementValue(fieldProps.value, unit);
  // A height is usually known in feet and inches, for which the decimal keypad has no keys.
  const acceptsFeet = measurementKey === 'height' && unit === 'in';
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        {before}
        <Column isFlexible style={styles.box}>
          <TextField
            keyboardType={acceptsFeet ? 'numbers-and-punctuation' : 'decimal-pad'}
            placeholder={acceptsFeet ? `5' 7"` : undefined}
            autoComplete="off"
            autoCorrect={false}
            trailing={
              <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={1.3}>
                {value === undefined ? unit : formatInOtherUnit(value, unit)}
              </Text>
            }
            {...fieldProps}
          />
        </Column>
        {after}
      </Row>
      {unit === 'in' && hasFractionKeys && (
        <FractionKeys
          value={value}
          onChange={(newValue) => fieldProps.onChangeText(formatMeasurement(newValue, unit))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 1.3 } });
