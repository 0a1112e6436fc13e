import { afterEach, expect, test } from '@jest/globals';
import { QueryClient } from '@tanstack/react-query';
import type { Order } from '@toile/contract';

import { findListedOrder, updateCachedOrder } from '../../src/features/orders/order-cache';

const queryClient = new QueryClient();
afterEach(() => queryClient.clear());

function buildOrder(id: string, status: Order['status']): Order {
  return { id, status } as Order;
}

test("updating one order does not make a list's stale copy of another the newest", () => {
  const staleOrders = [buildOrder('gown', 'paid'), buildOrder('coat', 'paid')];
  const recentOrders = [buildOrder('coat', 'shipped')];
  queryClient.setQueryData(
    ['listOrders'],
    { pages: [{ items: staleOrders }] },
    { updatedAt: 1000 },
  );
  queryClient.setQueryData(['getDashboard'], { recentOrders }, { updatedAt: 2000 });

  updateCachedOrder(queryClient, buildOrder('gown', 'confirmed'));

  expect(findListedOrder(queryClient, 'coat')).toEqual({
    order: { id: 'coat', status: 'shipped' },
    updatedAt: 2000,
  });
});
