import type { QueryClient } from '@tanstack/react-query';
import type { RouteName, ServerEvent } from '@toile/contract';

import { createRouteFilter, invalidateRoutes } from '../../api/query-cache';
import { addCachedMessages } from '../chat/message-cache';
import { ORDER_DEPENDENT_ROUTES } from '../orders/order-cache';

const CHAT_ROUTES: readonly RouteName[] = ['getBadges', 'listChannels', 'getChannel'];
/** An order also settles a checkout, permits a review, lifts a chat's block and bars a deletion. */
const ORDER_ROUTES: readonly RouteName[] = [
  ...ORDER_DEPENDENT_ROUTES,
  'listCheckouts',
  'getBadges',
  'getChannel',
  'getOwnReview',
  'checkAccountDeletion',
];
const EVENT_DEPENDENT_ROUTES = [...CHAT_ROUTES, ...ORDER_ROUTES, 'listMessages'] as const;

/** Invalidation alone would reuse a first request in flight, which may predate the event. */
async function refetchRoutes(
  queryClient: QueryClient,
  routeNames: readonly RouteName[],
): Promise<void> {
  await queryClient.cancelQueries(createRouteFilter(routeNames));
  await invalidateRoutes(queryClient, routeNames);
}

/** Brings the cache up to date with `event`. Applying one twice or out of order is harmless. */
export async function applyServerEvent(
  queryClient: QueryClient,
  event: ServerEvent,
): Promise<void> {
  switch (event.type) {
    case 'authenticated':
      // Events sent before this connection are lost. A launch has requests in flight; keep them.
      return queryClient.invalidateQueries(createRouteFilter(EVENT_DEPENDENT_ROUTES), {
        cancelRefetch: false,
      });
    case 'resync':
      return refetchRoutes(queryClient, EVENT_DEPENDENT_ROUTES);
    case 'chat_message':
      addCachedMessages(queryClient, event.channelId, [event.message]);
      return refetchRoutes(queryClient, CHAT_ROUTES);
    case 'channel_read':
      return refetchRoutes(queryClient, CHAT_ROUTES);
    case 'order_status_changed':
    case 'order_updated':
    case 'checkout_declined':
      return refetchRoutes(queryClient, ORDER_ROUTES);
  }
}
