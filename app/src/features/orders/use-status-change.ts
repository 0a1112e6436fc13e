import { useQueryClient } from '@tanstack/react-query';

import { ORDER_DEPENDENT_ROUTES, updateCachedOrder } from './order-cache';
import { type ApiMutation, useApiMutation } from '../../api/use-api-mutation';
import { playSuccessHaptic } from '../../ui';

export function useStatusChange(): ApiMutation<'changeOrderStatus'> {
  const queryClient = useQueryClient();
  return useApiMutation('changeOrderStatus', {
    invalidatedRoutes: ORDER_DEPENDENT_ROUTES,
    onSuccess(order) {
      playSuccessHaptic();
      updateCachedOrder(queryClient, order);
    },
  });
}
