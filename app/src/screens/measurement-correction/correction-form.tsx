import type { Measurements, Order } from '@toile/contract';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { CorrectionSheet } from './correction-sheet';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import { useCloseForm } from '../../features/forms/use-close-form';
import { FRACTION_KEYS_HEIGHT } from '../../features/measurements/fraction-keys';
import { listChangedEntries } from '../../features/measurements/measurement-entries';
import { MeasurementFields } from '../../features/measurements/measurement-fields';
import {
  type MeasurementFormValues,
  hasMeasurementText,
  parseFormValues,
} from '../../features/measurements/measurement-form-values';
import {
  type MeasurementForm,
  useMeasurementForm,
} from '../../features/measurements/use-measurement-form';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { OrderHeading } from '../../features/orders/order-heading';
import { canCorrectMeasurements } from '../../features/orders/order-state';
import { Button, Notice } from '../../ui';

function findDisabledReason(order: Order, formValues: MeasurementFormValues): string | undefined {
  if (!canCorrectMeasurements(order)) return 'These measurements can no longer be changed.';
  if (!hasMeasurementText(formValues)) return 'Keep at least one measurement.';
  const changes = listChangedEntries(parseFormValues(formValues), order.measurementSnapshot);
  return changes.length === 0 ? 'Change a measurement to continue.' : undefined;
}

function ClosedCorrectionNotice({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  if (order.status === 'cancelled')
    return <Notice tone="neutral" title="This project was cancelled" />;
  return (
    <Notice
      tone="warning"
      title="Work has already started"
      description={`${order.store.name} may still be able to adjust it.`}
    >
      <Button
        label="Ask the designer"
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('ChatThread', { storeId: order.storeId })}
      />
    </Notice>
  );
}

interface ReviewButtonProps {
  order: Order;
  form: MeasurementForm;
  onReview: (corrected: Measurements) => void;
}

function ReviewButton({ order, form, onReview }: ReviewButtonProps): ReactElement {
  const formValues = useWatch({ control: form.control }) as MeasurementFormValues;
  return (
    <SubmitButton
      label="Review changes"
      disabledReason={findDisabledReason(order, formValues)}
      onPress={form.handleSubmit(onReview)}
    />
  );
}

export function CorrectionForm({ order }: { order: Order }): ReactElement {
  const { product, store, measurementSnapshot } = order;
  const form = useMeasurementForm(measurementSnapshot, product.requiredMeasurementKeys);
  const closeForm = useCloseForm(form.formState.isDirty);
  const [corrected, setCorrected] = useState<Measurements>(measurementSnapshot);
  const [isReviewing, setIsReviewing] = useState(false);

  function reviewChanges({ unit, values, customValues }: Measurements): void {
    setCorrected({ unit, values, customValues });
    setIsReviewing(true);
  }

  return (
    <FormBody
      accessoryHeight={FRACTION_KEYS_HEIGHT}
      footer={<ReviewButton order={order} form={form} onReview={reviewChanges} />}
    >
      <OrderHeading
        product={order.product}
        description={`${store.name} · ${measurementSnapshot.label}`}
      />
      {!canCorrectMeasurements(order) && <ClosedCorrectionNotice order={order} />}
      <MeasurementFields form={form} category={product.category} isUnitFixed />
      <CorrectionSheet
        order={order}
        corrected={corrected}
        isOpen={isReviewing}
        onClose={() => setIsReviewing(false)}
        onSent={closeForm}
      />
    </FormBody>
  );
}
