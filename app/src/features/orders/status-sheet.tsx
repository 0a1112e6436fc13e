import {
  LIMITS,
  MAX_DUE_DATE_DAYS,
  type Order,
  type OrderStatus,
  getNextStatuses,
  statusChangeSchema,
} from '@toile/contract';
import { type ReactElement, useState } from 'react';
import { Controller, useController } from 'react-hook-form';

import { calculateEarningsMinor, findOpenReport } from './order-state';
import { ORDER_STATUS_LABELS } from './order-text';
import { useStatusChange } from './use-status-change';
import { Column, Notice, OptionCard, Sheet } from '../../ui';
import { countDaysUntil, formatLongDate, toLocalCalendarDate } from '../formatting/dates';
import { formatAmount } from '../formatting/numbers';
import { DateField } from '../forms/date-field';
import { FormTextField } from '../forms/form-text-field';
import { SubmitButton } from '../forms/submit-button';
import { useAppForm } from '../forms/use-app-form';
import { MeasurementWarnings } from '../measurements/measurement-warnings';

const statusFormSchema = statusChangeSchema.refine(
  ({ status, dueDate }) =>
    status !== 'confirmed' || !dueDate || countDaysUntil(dueDate) < MAX_DUE_DATE_DAYS,
  { path: ['dueDate'], message: 'Choose a date within a year' },
);

function describeNextStatus(order: Order, status: OrderStatus): string {
  const { customer, currency } = order;
  switch (status) {
    case 'in_progress':
      return 'The measurements become final.';
    case 'ready':
      return 'The piece is finished and ready to send.';
    case 'shipped':
      return `The piece is on its way to ${customer.displayName}.`;
    case 'completed':
      return `${formatAmount(calculateEarningsMinor(order), currency)} is added to your balance.`;
    case 'cancelled':
      return `${customer.displayName} gets ${formatAmount(order.amountMinor, currency)} back.`;
    default:
      return 'You accept the order.';
  }
}

function describeRequestedDate(order: Order, dueDate: string | undefined): string | undefined {
  const { customer, requestedDeliveryDate } = order;
  if (requestedDeliveryDate === null) return undefined;
  const request = `${customer.displayName} needs it by ${formatLongDate(requestedDeliveryDate)}.`;
  return dueDate && dueDate > requestedDeliveryDate ? `${request} This date is later.` : request;
}

interface StatusFormProps {
  order: Order;
  isOpen: boolean;
  onClose: () => void;
}

function StatusForm({ order, isOpen, onClose }: StatusFormProps): ReactElement {
  const nextStatuses = getNextStatuses('designer', order.status);
  // A short lead time can end before the order is confirmed, and the server refuses a past dueDate.
  const initialDueDate =
    countDaysUntil(order.dueDate) < 0 ? toLocalCalendarDate(new Date()) : order.dueDate;
  const { control, handleSubmit } = useAppForm({
    schema: statusFormSchema,
    defaultValues: { status: nextStatuses[0], dueDate: initialDueDate, trackingNote: '' },
  });
  const { field: statusField } = useController({ control, name: 'status' });
  const status = statusField.value;
  const statusChange = useStatusChange();
  const isHeldByReport = status === 'completed' && findOpenReport(order) !== undefined;

  function closeSheet(): void {
    if (statusChange.isError) statusChange.reset();
    onClose();
  }

  const submitChange = handleSubmit(({ dueDate, trackingNote }) => {
    const body = {
      status,
      ...(status === 'confirmed' && { dueDate }),
      ...(status === 'shipped' && { trackingNote }),
    };
    statusChange.mutate({ params: { id: order.id }, body }, { onSuccess: onClose });
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Update status"
      subtitle={`${order.product.name} for ${order.customer.displayName}`}
      footer={
        <SubmitButton
          label={status === 'cancelled' ? 'Cancel and refund' : 'Confirm'}
          variant={status === 'cancelled' ? 'destructive' : 'primary'}
          disabledReason={isHeldByReport ? 'The report has to be closed first.' : undefined}
          isPending={statusChange.isPending}
          error={statusChange.error}
          onPress={submitChange}
        />
      }
    >
      <Column role="radiogroup" gap="sm">
        {nextStatuses.map((nextStatus) => (
          <OptionCard
            key={nextStatus}
            title={ORDER_STATUS_LABELS[nextStatus]}
            description={describeNextStatus(order, nextStatus)}
            isSelected={nextStatus === status}
            onPress={() => statusField.onChange(nextStatus)}
          />
        ))}
      </Column>
      {status === 'confirmed' && (
        <>
          <MeasurementWarnings snapshot={order.measurementSnapshot} />
          <Controller
            control={control}
            name="dueDate"
            render={({ field, fieldState }) => (
              <DateField
                label="Due date"
                value={field.value}
                hint={describeRequestedDate(order, field.value)}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      {status === 'shipped' && (
        <FormTextField
          control={control}
          name="trackingNote"
          label="Tracking note"
          isOptional
          placeholder="Courier and tracking number"
          lengthLimit={LIMITS.orderUpdateTextLength}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      {isHeldByReport && (
        <Notice
          tone="warning"
          title="A problem report is open"
          description={`You can complete this project once ${order.customer.displayName} closes the report. Answer it on the project, or ask Toile to step in.`}
        />
      )}
    </Sheet>
  );
}

interface StatusSheetProps {
  /** Null closes the sheet. */
  order: Order | null;
  onClose: () => void;
}

/** Offers the designer the statuses that may follow the order's current one. */
export function StatusSheet({ order, onClose }: StatusSheetProps): ReactElement | null {
  // A closed sheet keeps its order while it animates out.
  const [displayedOrder, setDisplayedOrder] = useState(order);
  if (order && order !== displayedOrder) setDisplayedOrder(order);
  return (
    displayedOrder && (
      <StatusForm
        key={`${displayedOrder.id}.${displayedOrder.status}`}
        order={displayedOrder}
        isOpen={order !== null}
        onClose={onClose}
      />
    )
  );
}
