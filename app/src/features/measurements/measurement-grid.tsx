import { type MeasurementUnit, type Measurements, formatMeasurement } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { type MeasurementEntry, listMeasurementEntries } from './measurement-entries';
import { formatMeasurementWithUnit } from './measurement-labels';
import { Row, Text, spacing } from '../../ui';

const MIN_COLUMN_WIDTH = 88;
/** The nine standard measurements fill three rows. */
const MAX_COLUMN_COUNT = 3;

function describeChange(
  { value, previousValue }: MeasurementEntry,
  formatValue: (value: number) => string,
): string | undefined {
  if (value === previousValue) return undefined;
  return previousValue === undefined ? 'added' : `was ${formatValue(previousValue)}`;
}

interface MeasurementGridProps {
  snapshot: Measurements;
  /** The unit to display. The snapshot's own by default. */
  unit?: MeasurementUnit;
  /** Marks each value that differs from this snapshot's. */
  previousSnapshot?: Measurements;
  /** For a grid whose heading names the unit. */
  isUnitHidden?: boolean;
}

export function MeasurementGrid({
  snapshot,
  unit = snapshot.unit,
  previousSnapshot,
  isUnitHidden,
}: MeasurementGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  const formatValue = (value: number): string =>
    isUnitHidden ? formatMeasurement(value, unit) : formatMeasurementWithUnit(value, unit);

  return (
    <Row isWrapping align="flex-start" style={styles.grid}>
      {listMeasurementEntries(snapshot, unit, previousSnapshot).map((entry) => {
        const change = describeChange(entry, formatValue);
        return (
          <View key={entry.id} accessible style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Text variant="caption" color="textSecondary">
              {entry.name}
            </Text>
            <Text variant="bodyStrong" color={change ? 'accent' : 'text'} isTabular>
              {entry.value === undefined ? 'Removed' : formatValue(entry.value)}
            </Text>
            {change ? (
              <Text variant="caption" color="textSecondary">
                {change}
              </Text>
            ) : null}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  cell: { paddingRight: spacing.xs },
});
