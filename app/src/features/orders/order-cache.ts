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

type OrderList = InfiniteData<Page<Order>> | Dashboard;

const ORDER_LIST_FILTER = createRouteFilter(['listOrders', 'getDashboard']);

function listOrders(data: OrderList): Order[] {
  return 'pages' in data ? data.pages.flatMap(({ items }) => items) : data.recentOrders;
}

function replaceOrder(data: OrderList, order: Order): OrderList {
  const replaceItem = (orders: Order[]): Order[] =>
    orders.map((other) => (other.id === order.id ? order : other));
  return 'pages' in data
    ? { ...data, pages: data.pages.map((page) => ({ ...page, items: replaceItem(page.items) })) }
    : { ...data, recentOrders: replaceItem(data.recentOrders) };
}

/** Shows a write's result everywhere at once, before the invalidated lists have refetched. */
export function updateCachedOrder(queryClient: QueryClient, order: Order): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(ORDER_LIST_FILTER)) {
    // A new `updatedAt` would make findListedOrder prefer this list's stale copies of other orders.
    queryClient.setQueryData<OrderList>(queryKey, (data) => data && replaceOrder(data, order), {
      updatedAt: state.dataUpdatedAt,
    });
  }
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
    .findAll(ORDER_LIST_FILTER)
    .flatMap(({ state }) => {
      if (!state.data) return [];
      return listOrders(state.data as OrderList)
        .filter(({ id }) => id === orderId)
        .map((order) => ({ order, updatedAt: state.dataUpdatedAt }));
    })
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}
