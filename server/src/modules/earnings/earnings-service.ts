import { type Balance, type Dashboard, toCalendarDate } from '@toile/contract';

import {
  calculateStoreFunds,
  calculateWithdrawalTotals,
  groupEarnings,
  sumAmounts,
} from './store-funds.ts';
import type { Context } from '../../context.ts';
import { presentOrders } from '../orders/order-presenter.ts';
import { requireOpenStore } from '../stores/store-service.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { requireStoreId } from '../users/user-service.ts';

const RECENT_ORDER_COUNT = 10;
const CHART_MONTH_COUNT = 12;

/** UTC months as `YYYY-MM`, oldest first, ending with the month of `time`. */
function listChartMonths(time: Date): string[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const monthIndex = time.getUTCMonth() - (CHART_MONTH_COUNT - 1) + index;
    return toCalendarDate(new Date(Date.UTC(time.getUTCFullYear(), monthIndex))).slice(0, 7);
  });
}

export async function getDashboard(context: Context, user: UserDocument): Promise<Dashboard> {
  const { orders, posts, products } = context.database;
  const storeId = requireStoreId(user);
  const [store, monthGroups, { withdrawnMinor }, recentOrders, product, post] = await Promise.all([
    requireOpenStore(context, storeId),
    groupEarnings<string>(context, storeId, {
      $dateToString: { date: '$completedAt', format: '%Y-%m' },
    }),
    calculateWithdrawalTotals(context, storeId),
    orders
      .find({ storeId }, { sort: { createdAt: -1, _id: -1 }, limit: RECENT_ORDER_COUNT })
      .toArray()
      .then((documents) => presentOrders(context, user, documents)),
    products.findOne({ storeId, active: true }, { projection: { _id: 1 } }),
    posts.findOne({ storeId }, { projection: { _id: 1 } }),
  ]);

  const earnedMinor = sumAmounts(monthGroups);
  return {
    completedCount: monthGroups.reduce((totalCount, { orderCount }) => totalCount + orderCount, 0),
    earnedMinor,
    availableMinor: earnedMinor - withdrawnMinor,
    currency: store.currency,
    monthlyEarnings: listChartMonths(context.clock.getTime()).map((month) => ({
      month,
      earnedMinor: monthGroups.find(({ _id }) => _id === month)?.amountMinor ?? 0,
    })),
    recentOrders,
    hasProducts: product !== null,
    hasPosts: post !== null,
  };
}

export async function getBalance(context: Context, user: UserDocument): Promise<Balance> {
  const storeId = requireStoreId(user);
  const [store, funds] = await Promise.all([
    requireOpenStore(context, storeId),
    calculateStoreFunds(context, storeId),
  ]);
  return {
    currency: store.currency,
    availableMinor: funds.availableMinor,
    payableMinor: Math.max(0, funds.releasedMinor - funds.withdrawnMinor),
    fullyPayableAt: funds.upcomingReleases.at(-1)?.releaseAt.toISOString() ?? null,
    heldMinor: funds.heldMinor,
    hasPendingWithdrawal: funds.hasPendingWithdrawal,
    payoutAccountLast4: store.payoutAccountLast4,
  };
}
