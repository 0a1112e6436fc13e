import type { OrderStatus } from '@toile/contract';
import type { ReactElement } from 'react';

import { ORDER_STATUS_LABELS } from './order-text';
import { useIsOnline } from '../../api/connectivity';
import { StatusChip, type Tone } from '../../ui';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  paid: 'info',
  confirmed: 'info',
  in_progress: 'warning',
  ready: 'info',
  shipped: 'info',
  completed: 'success',
  cancelled: 'neutral',
};

interface OrderStatusChipProps {
  status: OrderStatus;
  /** Makes the chip the button that changes the status, while the phone is online. */
  onPress?: () => void;
}

export function OrderStatusChip({ status, onPress }: OrderStatusChipProps): ReactElement {
  const isOnline = useIsOnline();
  const label = ORDER_STATUS_LABELS[status];
  return (
    <StatusChip
      label={label}
      tone={STATUS_TONES[status]}
      onPress={isOnline ? onPress : undefined}
      accessibilityLabel={`${label}, update status`}
    />
  );
}
