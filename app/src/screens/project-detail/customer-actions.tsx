import { type Order, getNextStatuses } from '@toile/contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { formatAmount } from '../../features/formatting/numbers';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { isOrderActive } from '../../features/orders/order-state';
import { useStatusChange } from '../../features/orders/use-status-change';
import { Column, Divider, MenuRow, useDialogs, useToast } from '../../ui';

function CancelOrderRow({ order }: { order: Order }): ReactElement {
  const showToast = useToast();
  const { askConfirmation } = useDialogs();
  const { showError } = useWriteGuard();
  const statusChange = useStatusChange();

  async function cancelOrder(): Promise<void> {
    const amount = formatAmount(order.amountMinor, order.currency);
    const isConfirmed = await askConfirmation({
      title: `Cancel ${order.product.name}?`,
      description: `${amount} goes back to your card. This can't be undone.`,
      confirmLabel: 'Cancel and refund',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Unlike the callbacks of `mutate`, the promise outlives this row, which a status change removes.
    await statusChange
      .mutateAsync({ params: { id: order.id }, body: { status: 'cancelled' } })
      .then(() => showToast({ message: 'Order cancelled' }), showError);
  }

  return (
    <MenuRow
      icon={CircleX}
      label="Cancel order"
      description="Full refund until the designer confirms."
      isDestructive
      hasChevron={false}
      requiresConnection
      isDisabled={statusChange.isPending}
      onPress={cancelOrder}
    />
  );
}

export function CustomerActions({ order }: { order: Order }): ReactElement | null {
  const navigation = useAppNavigation();
  // While the order is active, ProjectNotice offers the report instead.
  const hasReportRow = order.canReportProblem && !isOrderActive(order);
  if (order.hasDeletedParty && !hasReportRow) return null;
  return (
    <Column>
      <Divider />
      {!order.hasDeletedParty && (
        <MenuRow
          icon={Store}
          label={`Visit ${order.store.name}`}
          onPress={() => navigation.navigate('Store', { storeId: order.storeId })}
        />
      )}
      {hasReportRow && (
        <MenuRow
          icon={Flag}
          label="Report a problem"
          onPress={() => navigation.navigate('ProblemReportForm', { orderId: order.id })}
        />
      )}
      {getNextStatuses('customer', order.status).includes('cancelled') && (
        <CancelOrderRow order={order} />
      )}
    </Column>
  );
}
