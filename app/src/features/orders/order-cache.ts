import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Dashboard, Order, Page, RouteName } from '@toile/contract';

import { createRouteFilter, setCachedResponse } from '../../api/query-cache';

/** The routes whose responses can change when an order does. */
export const ORDER_DEPENDENT_ROUTES: readonly RouteName[] = [
  'getOrder',
  'listOrders',
  'getDashboard',
  'getBalance',
  'listWithdrawals',
  'listClients',
  'getClient',
];

type OrderPages = InfiniteData<Page<Order>>;

/** Shows a write's result everywhere at once, before the invalidated lists have refetched. */
export function updateCachedOrder(queryClient: QueryClient, order: Order): void {
  const replaceOrder = (orders: Order[]): Order[] =>
    orders.map((other) => (other.id === order.id ? order : other));

  queryClient.setQueriesData<OrderPages>(
    createRouteFilter(['listOrders']),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: replaceOrder(page.items) })),
      },
  );
  queryClient.setQueriesData<Dashboard>(
    createRouteFilter(['getDashboard']),
    (data) => data && { ...data, recentOrders: replaceOrder(data.recentOrders) },
  );
  setCachedResponse(queryClient, 'getOrder', { params: { id: order.id } }, order);
}

interface ListedOrder {
  order: Order;
  updatedAt: number;
}

/** The most recently fetched copy of an order in any list or on the dashboard. */
export function findListedOrder(
  queryClient: QueryClient,
  orderId: string,
): ListedOrder | undefined {
  return queryClient
    .getQueryCache()
    .findAll(createRouteFilter(['listOrders', 'getDashboard']))
    .flatMap(({ state }) => {
      const data = state.data as OrderPages | Dashboard | undefined;
      if (!data) return [];
      const orders = 'pages' in data ? data.pages.flatMap(({ items }) => items) : data.recentOrders;
      return orders
        .filter(({ id }) => id === orderId)
        .map((order) => ({ order, updatedAt: state.dataUpdatedAt }));
    })
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}
