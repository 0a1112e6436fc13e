import { type Order, getNextStatuses } from '@toile/contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import { useConfirmedWrite } from './use-confirmed-write';
import { formatAmount } from '../../features/formatting/numbers';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { useStatusChange } from '../../features/orders/use-status-change';
import { Column, Divider, MenuRow, useToast } from '../../ui';

export function CustomerActions({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { showError } = useWriteGuard();
  const confirmWrite = useConfirmedWrite();
  const statusChange = useStatusChange();

  function cancelOrder(): void {
    const amount = formatAmount(order.amountMinor, order.currency);
    confirmWrite(
      {
        title: `Cancel ${order.product.name}?`,
        description: `${amount} goes back to your card. This can't be undone.`,
        confirmLabel: 'Cancel and refund',
        cancelLabel: 'Keep order',
        isDestructive: true,
      },
      () =>
        statusChange.mutate(
          { params: { id: order.id }, body: { status: 'cancelled' } },
          { onSuccess: () => showToast({ message: 'Order cancelled' }), onError: showError },
        ),
    );
  }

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
      {order.canReportProblem && (
        <MenuRow
          icon={Flag}
          label="Report a problem"
          onPress={() => navigation.navigate('ProblemReportForm', { orderId: order.id })}
        />
      )}
      {getNextStatuses('customer', order.status).includes('cancelled') && (
        <MenuRow
          icon={CircleX}
          label="Cancel order"
          description="Full refund until the designer confirms."
          isDestructive
          hasChevron={false}
          isDisabled={statusChange.isPending}
          onPress={cancelOrder}
        />
      )}
    </Column>
  );
}
