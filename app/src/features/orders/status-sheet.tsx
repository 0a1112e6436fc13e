import {
  MAX_DUE_DATE_DAYS,
  type Order,
  type OrderStatus,
  getNextStatuses,
  statusChangeSchema,
} from '@toile/contract';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { findOpenReport, isOrderActive } from './order-state';
import { ORDER_STATUS_LABELS } from './order-text';
import { StatusFields } from './status-fields';
import { useOrderQuery } from './use-order-query';
import { useStatusChange } from './use-status-change';
import { Button, Notice, Sheet } from '../../ui';
import { countDaysUntil, toLocalCalendarDate } from '../formatting/dates';
import { SubmitButton } from '../forms/submit-button';
import { useAppForm } from '../forms/use-app-form';

const statusFormSchema = statusChangeSchema.refine(
  ({ status, dueDate }) =>
    status !== 'confirmed' || !dueDate || countDaysUntil(dueDate) < MAX_DUE_DATE_DAYS,
  { path: ['dueDate'], message: 'Choose a date within a year' },
);

/** A short lead time can end before the order is confirmed, and the server refuses a past date. */
function getInitialDueDate({ dueDate }: Order): string {
  return countDaysUntil(dueDate) < 0 ? toLocalCalendarDate(new Date()) : dueDate;
}

function canChangeTo(order: Order, status: OrderStatus): boolean {
  return getNextStatuses('designer', order.status).includes(status);
}

function describeCurrentStatus({ status, cancelledBy, customer }: Order): string {
  if (cancelledBy === 'customer') return `${customer.displayName} cancelled it and gets a refund.`;
  return `It is now ${ORDER_STATUS_LABELS[status].toLowerCase()}.`;
}

interface StatusFormProps {
  /** The order as it was displayed when the sheet opened. */
  initialOrder: Order;
  isOpen: boolean;
  onClose: () => void;
}

function StatusForm({ initialOrder, isOpen, onClose }: StatusFormProps): ReactElement {
  const statusChange = useStatusChange();
  const latestOrder = useOrderQuery(initialOrder.id).data ?? initialOrder;
  // Follows changes made elsewhere. The sheet's own change would swap its options as it closes.
  const [order, setOrder] = useState(initialOrder);
  const isChangeSent = statusChange.isPending || statusChange.isSuccess;
  if (!isChangeSent && latestOrder !== order) setOrder(latestOrder);

  const { control, handleSubmit } = useAppForm({
    schema: statusFormSchema,
    defaultValues: {
      status: getNextStatuses('designer', initialOrder.status)[0],
      dueDate: getInitialDueDate(initialOrder),
      trackingNote: '',
    },
  });
  const status = useWatch({ control, name: 'status' });
  const isHeldByReport = status === 'completed' && findOpenReport(order) !== undefined;
  const sentStatus = statusChange.variables?.body.status;
  // Otherwise a notice in the sheet already explains the failure.
  const isErrorCurrent = sentStatus && canChangeTo(order, sentStatus) && !isHeldByReport;

  function findDisabledReason(): string | undefined {
    if (!canChangeTo(order, status)) return 'Choose a status.';
    return isHeldByReport ? 'The report has to be closed first.' : undefined;
  }

  function closeSheet(): void {
    // A failure is displayed only in the sheet.
    if (statusChange.isPending) return;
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
        isOrderActive(order) ? (
          <SubmitButton
            label={status === 'cancelled' ? 'Cancel and refund' : 'Confirm'}
            variant={status === 'cancelled' ? 'destructive' : 'primary'}
            disabledReason={findDisabledReason()}
            isPending={statusChange.isPending}
            error={isErrorCurrent ? statusChange.error : undefined}
            onPress={submitChange}
          />
        ) : (
          <Button label="Done" onPress={closeSheet} />
        )
      }
    >
      {order.status !== initialOrder.status && (
        <Notice
          tone="warning"
          title="This project has moved on"
          description={describeCurrentStatus(order)}
        />
      )}
      {isOrderActive(order) && <StatusFields order={order} control={control} />}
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
        initialOrder={displayedOrder}
        isOpen={order !== null}
        onClose={onClose}
      />
    )
  );
}
