import {
  LIMITS,
  type Order,
  type OrderStatus,
  type StatusChange,
  calculateReportPeriodEnd,
  getNextStatuses,
} from '@toile/contract';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { calculateEarningsMinor, findOpenReport } from './order-state';
import { ORDER_STATUS_LABELS } from './order-text';
import { Column, Notice, OptionCard } from '../../ui';
import { formatLongDate } from '../formatting/dates';
import { formatAmount } from '../formatting/numbers';
import { DateField } from '../forms/date-field';
import { FormTextField } from '../forms/form-text-field';
import { MeasurementWarnings } from '../measurements/measurement-warnings';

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

/** Unless the customer completes the order, its earnings wait for the end of the report period. */
function PayoutDelayNotice({ order }: { order: Order }): ReactElement {
  const releaseTime = calculateReportPeriodEnd(order.dueDate, new Date());
  const payoutDate = formatLongDate(releaseTime.toISOString());
  return (
    <Notice
      tone="info"
      icon={Clock}
      title="Waiting may pay you sooner"
      description={`If you complete it, the money can be paid out from ${payoutDate}. If ${order.customer.displayName} confirms receipt first, it can be paid at once.`}
    />
  );
}

interface StatusFieldsProps {
  order: Order;
  control: Control<StatusChange>;
}

function DueDateField({ order, control }: StatusFieldsProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'dueDate' });
  return (
    <DateField
      ref={ref}
      label="Due date"
      value={value}
      hint={describeRequestedDate(order, value)}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}

/** The statuses that may follow the order's current one, and the selected status's own field. */
export function StatusFields({ order, control }: StatusFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'status' });
  const nextStatuses = getNextStatuses('designer', order.status);
  const selectedStatus = nextStatuses.find((status) => status === field.value);
  return (
    <>
      <Column role="radiogroup" gap="sm">
        {nextStatuses.map((status) => (
          <OptionCard
            key={status}
            title={ORDER_STATUS_LABELS[status]}
            description={describeNextStatus(order, status)}
            isSelected={status === selectedStatus}
            onPress={() => field.onChange(status)}
          />
        ))}
      </Column>
      {selectedStatus === 'confirmed' && (
        <>
          <MeasurementWarnings snapshot={order.measurementSnapshot} />
          <DueDateField order={order} control={control} />
        </>
      )}
      {selectedStatus === 'completed' && !findOpenReport(order) && (
        <PayoutDelayNotice order={order} />
      )}
      {selectedStatus === 'shipped' && (
        <FormTextField
          control={control}
          name="trackingNote"
          label="Tracking note"
          isOptional
          placeholder="Courier and number"
          hint="You can paste a link too."
          lengthLimit={LIMITS.orderUpdateTextLength}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
    </>
  );
}
