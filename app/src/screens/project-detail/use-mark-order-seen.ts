import { useIsFocused } from '@react-navigation/native';
import type { Order } from '@toile/contract';
import { useEffect } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useSeenMutation } from '../../features/orders/use-seen-mutation';

/** Also marks each change that arrives while the order is on screen. */
export function useMarkOrderSeen(order: Order): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useSeenMutation();
  useEffect(() => {
    if (order.isUnseen && isFocused && isOnline) mutate({ params: { id: order.id } });
  }, [order, isFocused, isOnline, mutate]);
}
