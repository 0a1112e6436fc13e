import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import type { Order } from '@toile/contract';
import { useMemo } from 'react';

import { findListedOrder } from './order-cache';
import { useApiQuery } from '../../api/use-api-query';

/** The cancellation's event can precede the refund. */
const REFUND_POLL_INTERVAL_MS = 5000;

/** Shows the newest cached copy of the order at once, and refetches it. */
export function useOrderQuery(orderId: string): UseQueryResult<Order> {
  const queryClient = useQueryClient();
  const listedOrder = useMemo(() => findListedOrder(queryClient, orderId), [queryClient, orderId]);
  const query = useApiQuery(
    'getOrder',
    { params: { id: orderId } },
    {
      initialData: listedOrder?.order,
      initialDataUpdatedAt: listedOrder?.updatedAt,
      refetchInterval: ({ state }) =>
        state.data?.refundStatus === 'pending' ? REFUND_POLL_INTERVAL_MS : false,
    },
  );
  // initialData does not replace the older copy that an earlier visit cached.
  return query.data && listedOrder && listedOrder.updatedAt > query.dataUpdatedAt
    ? { ...query, data: listedOrder.order, dataUpdatedAt: listedOrder.updatedAt }
    : query;
}
