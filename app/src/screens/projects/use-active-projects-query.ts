import type { Checkout, Order } from '@toile/contract';
import { useEffect, useMemo, useRef, useState } from 'react';

import { type PagedQuery, usePagedQuery } from '../../api/use-paged-query';

const CHECKOUT_POLL_INTERVAL_MS = 2000;

/** The customer's checkouts, polled while one is pending, followed by their active orders. */
export function useActiveProjectsQuery(): PagedQuery<Checkout | Order> {
  const [pendingCount, setPendingCount] = useState(0);
  const checkoutsQuery = usePagedQuery(
    'listCheckouts',
    { query: {} },
    { refetchInterval: pendingCount > 0 && CHECKOUT_POLL_INTERVAL_MS },
  );
  const ordersQuery = usePagedQuery('listOrders', { query: { status: 'active' } });
  const { data: checkouts } = checkoutsQuery;
  const { data: orders, refetch: refetchOrders } = ordersQuery;

  const fetchedPendingCount = checkouts?.filter(({ status }) => status === 'pending').length ?? 0;
  if (fetchedPendingCount !== pendingCount) setPendingCount(fetchedPendingCount);

  const previousPendingCountRef = useRef(0);
  useEffect(() => {
    // A checkout that is no longer pending may have become an order.
    if (pendingCount < previousPendingCountRef.current) void refetchOrders();
    previousPendingCountRef.current = pendingCount;
  }, [pendingCount, refetchOrders]);

  const { isLoading: isLoadingCheckouts } = checkoutsQuery;
  const data = useMemo(() => {
    // Without orders, only the checkouts can tell whether the list is empty.
    if (!orders || (orders.length === 0 && isLoadingCheckouts)) return undefined;
    // An order has the id of its checkout, and can arrive before the next poll removes that.
    const isUnsettled = ({ id }: Checkout): boolean => !orders.some((order) => order.id === id);
    return [...(checkouts ?? []).filter(isUnsettled), ...orders];
  }, [checkouts, orders, isLoadingCheckouts]);

  return {
    ...ordersQuery,
    data,
    error: ordersQuery.error ?? checkoutsQuery.error,
    isRefetchError: ordersQuery.isRefetchError || checkoutsQuery.isError,
    refetch(options) {
      void checkoutsQuery.refetch(options);
      return refetchOrders(options);
    },
    refresh: () => Promise.all([checkoutsQuery.refresh(), ordersQuery.refresh()]),
  } as PagedQuery<Checkout | Order>;
}
