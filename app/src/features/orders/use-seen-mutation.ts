import { type ApiMutation, useApiMutation } from '../../api/use-api-mutation';

/** Removes an order's unseen mark, and its share of the tab's badge. */
export function useSeenMutation(): ApiMutation<'markOrderSeen'> {
  return useApiMutation('markOrderSeen', {
    invalidatedRoutes: ['getBadges', 'listOrders', 'getDashboard'],
  });
}
