import { useQueryClient } from '@tanstack/react-query';

import { ORDER_DEPENDENT_ROUTES, updateCachedOrder } from './order-cache';
import { useSeenMutation } from './use-seen-mutation';
import { type ApiMutation, useApiMutation } from '../../api/use-api-mutation';
import { playSuccessHaptic } from '../../ui';

export function useStatusChange(): ApiMutation<'changeOrderStatus'> {
  const queryClient = useQueryClient();
  const markSeen = useSeenMutation();
  return useApiMutation('changeOrderStatus', {
    invalidatedRoutes: ORDER_DEPENDENT_ROUTES,
    onSuccess(order) {
      playSuccessHaptic();
      updateCachedOrder(queryClient, order);
      if (order.isUnseen) markSeen.mutate({ params: { id: order.id } });
    },
  });
}
