import { type MeasurementSet, findMeasurementWarnings } from '@toile/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listMeasurementEntries } from './measurement-entries';
import { MeasurementGrid } from './measurement-grid';
import {
  UNIT_NAMES,
  formatMeasurementNames,
  formatMeasurementWithUnit,
} from './measurement-labels';
import { Card, Icon, Row, Text, Touchable, spacing } from '../../ui';
import { formatShortDate } from '../formatting/dates';

function describeValues(set: MeasurementSet): string {
  return listMeasurementEntries(set, set.unit)
    .map(({ name, value = 0 }) => `${name} ${formatMeasurementWithUnit(value, set.unit)}`)
    .join(', ');
}

interface MeasurementSetCardProps {
  set: MeasurementSet;
  onPress: () => void;
}

export function MeasurementSetCard({ set, onPress }: MeasurementSetCardProps): ReactElement {
  const warnedKeys = findMeasurementWarnings(set).map(({ key }) => key);
  const warningText = warnedKeys.length > 0 ? `Check ${formatMeasurementNames(warnedKeys)}` : '';
  return (
    <Touchable
      aria-label={set.label}
      aria-valuetext={[warningText, describeValues(set)].filter(Boolean).join('. ')}
      onPress={() => onPress()}
    >
      <Card gap="md">
        <Row isWrapping justify="space-between" style={styles.heading}>
          <Text variant="bodyStrong" style={styles.text}>
            {set.label}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {`${formatShortDate(set.updatedAt)} · ${UNIT_NAMES[set.unit]}`}
          </Text>
        </Row>
        <MeasurementGrid snapshot={set} isUnitHidden />
        {warningText ? (
          <Row gap="sm">
            <Icon source={TriangleAlert} size={16} color="warning" />
            <Text variant="captionStrong" color="warning" style={styles.text}>
              {warningText}
            </Text>
          </Row>
        ) : null}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: spacing.md },
  text: { flexShrink: 1 },
});
