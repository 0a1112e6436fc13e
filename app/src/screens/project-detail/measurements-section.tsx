import type { MeasurementUnit } from '@toile/contract';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';

import type { ProjectProps } from './project-props';
import { formatLongDate } from '../../features/formatting/dates';
import { MeasurementGrid } from '../../features/measurements/measurement-grid';
import { MeasurementWarnings } from '../../features/measurements/measurement-warnings';
import { UnitSwitch } from '../../features/measurements/unit-switch';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { canCorrectMeasurements, isAwaitingShipment } from '../../features/orders/order-state';
import { Button, Column, Section, Text } from '../../ui';

export function MeasurementsSection({ order, role }: ProjectProps): ReactElement {
  const navigation = useAppNavigation();
  const snapshot = order.measurementSnapshot;
  const previousSnapshot = order.replacedMeasurementSnapshots.at(-1);
  const [selectedUnit, setSelectedUnit] = useState<MeasurementUnit>();
  const unit = selectedUnit ?? snapshot.unit;
  const isDesigner = role === 'designer';
  const isCorrectable = !isDesigner && canCorrectMeasurements(order);

  if (Object.keys(snapshot.values).length + snapshot.customValues.length === 0) {
    return (
      <Section title="Measurements used">
        <Text color="textSecondary">Erased when the customer deleted their account.</Text>
      </Section>
    );
  }
  return (
    <Section
      title="Measurements used"
      gap="md"
      action={isDesigner && <UnitSwitch value={unit} onChange={setSelectedUnit} />}
    >
      <MeasurementGrid snapshot={snapshot} unit={unit} previousSnapshot={previousSnapshot} />
      {previousSnapshot && (
        <Text variant="caption" color="textSecondary">
          {`Corrected on ${formatLongDate(previousSnapshot.replacedAt)}`}
        </Text>
      )}
      {(isCorrectable || (isDesigner && isAwaitingShipment(order))) && (
        <MeasurementWarnings snapshot={snapshot} />
      )}
      {isCorrectable && (
        <Column gap="sm" align="flex-start">
          <Button
            label="Correct measurements"
            icon={Ruler}
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('MeasurementCorrection', { orderId: order.id })}
          />
          <Text variant="caption" color="textSecondary">
            You can send a correction until work starts.
          </Text>
        </Column>
      )}
    </Section>
  );
}
