import { useQueryClient } from '@tanstack/react-query';
import type { Measurements, Order } from '@toile/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { mergeChanges, selectReusableChanges } from './correction';
import { hasErrorCode } from '../../api/request-error';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { SubmitButton } from '../../features/forms/submit-button';
import {
  listChangedEntries,
  listMeasurementEntries,
} from '../../features/measurements/measurement-entries';
import { formatMeasurementWithUnit } from '../../features/measurements/measurement-labels';
import {
  MEASUREMENT_SET_ROUTES,
  cacheSavedSet,
} from '../../features/measurements/measurement-set-cache';
import { MeasurementWarnings } from '../../features/measurements/measurement-warnings';
import { ORDER_DEPENDENT_ROUTES, updateCachedOrder } from '../../features/orders/order-cache';
import { Card, Icon, Row, Sheet, SwitchRow, Text, useToast } from '../../ui';

function ChangeList({ order, corrected }: { order: Order; corrected: Measurements }): ReactElement {
  const formatValue = (value: number | undefined): string =>
    value === undefined ? 'None' : formatMeasurementWithUnit(value, corrected.unit);
  return (
    <Card gap="md">
      {listChangedEntries(corrected, order.measurementSnapshot).map((entry) => (
        <Row
          key={entry.id}
          accessible
          aria-label={`${entry.name}, from ${formatValue(entry.previousValue)} to ${formatValue(entry.value)}`}
          gap="sm"
          isWrapping
        >
          <Text style={styles.name}>{entry.name}</Text>
          <Row gap="sm" isWrapping style={styles.values}>
            <Text color="textSecondary" isTabular>
              {formatValue(entry.previousValue)}
            </Text>
            <Icon source={ArrowRight} size={16} color="textSecondary" />
            <Text variant="bodyStrong" color="accent" isTabular>
              {formatValue(entry.value)}
            </Text>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

interface CorrectionSheetProps {
  order: Order;
  corrected: Measurements;
  isOpen: boolean;
  onClose: () => void;
  onSent: () => void;
}

/** Shows what a correction changes, then sends it to the order and, if chosen, to the saved set. */
export function CorrectionSheet({
  order,
  corrected,
  isOpen,
  onClose,
  onSent,
}: CorrectionSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [shouldUpdateSet, setShouldUpdateSet] = useState(true);
  const setQuery = useApiQuery('getMeasurementSet', { params: { id: order.measurementSetId } });
  const changes = selectReusableChanges(order.measurementSnapshot, corrected);
  const hasChanges = listMeasurementEntries(changes, changes.unit).length > 0;
  const savedSet = hasChanges && !hasErrorCode(setQuery.error, 'not_found') && setQuery.data;

  const updateSet = useApiMutation('updateMeasurementSet', {
    invalidatedRoutes: MEASUREMENT_SET_ROUTES,
    onSuccess: (set) => cacheSavedSet(queryClient, set),
    onError: () =>
      showToast({ message: "Your correction was sent, but the saved set couldn't be updated." }),
  });
  const correctOrder = useApiMutation('correctOrderMeasurements', {
    invalidatedRoutes: ORDER_DEPENDENT_ROUTES,
  });

  function finishCorrection(correctedOrder: Order): void {
    if (shouldUpdateSet && savedSet) {
      updateSet.mutate({ params: { id: savedSet.id }, body: mergeChanges(savedSet, changes) });
    }
    updateCachedOrder(queryClient, correctedOrder);
    showToast({ message: `Correction sent to ${order.store.name}` });
    onSent();
  }

  function sendCorrection(): void {
    const input = { params: { id: order.id }, body: corrected };
    correctOrder.mutate(input, { onSuccess: finishCorrection });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => !correctOrder.isPending && onClose()}
      title="What changes"
      subtitle="The designer sees the old and new values."
      footer={
        <SubmitButton
          label="Send correction"
          isPending={correctOrder.isPending}
          error={correctOrder.error}
          onPress={sendCorrection}
        />
      }
    >
      <ChangeList order={order} corrected={corrected} />
      <MeasurementWarnings snapshot={corrected} />
      {savedSet && (
        <SwitchRow
          label="Update my saved set too"
          description={`So that your next order with ${savedSet.label} fits.`}
          isOn={shouldUpdateSet}
          onChange={setShouldUpdateSet}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1 },
  values: { flexShrink: 1 },
});
