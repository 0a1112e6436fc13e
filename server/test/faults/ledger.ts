// Compares the payment provider's records with the server's.
import { setTimeout as sleep } from 'node:timers/promises';

const SETTLEMENT_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 500;

async function countUnsettledDocuments({ checkouts, orders, withdrawals }) {
  const counts = await Promise.all([
    checkouts.countDocuments({ $or: [{ status: 'pending' }, { refundStatus: 'pending' }] }),
    orders.countDocuments({ 'refund.status': 'pending' }),
    withdrawals.countDocuments({ status: { $in: ['requested', 'processing'] } }),
  ]);
  return counts.reduce((total, count) => total + count);
}

/** Returns at the timeout without throwing, so that the tests can name what is unsettled. */
export async function waitForSettlement(database) {
  const deadline = Date.now() + SETTLEMENT_TIMEOUT_MS;
  while (Date.now() < deadline && (await countUnsettledDocuments(database)) > 0) {
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function readLedger(database) {
  const [payments, payouts, checkouts, orders, withdrawals, unsettledCount] = await Promise.all([
    database.db.collection('fakePayments').find().toArray(),
    database.db.collection('fakePayouts').find().toArray(),
    database.checkouts.find().toArray(),
    database.orders.find().toArray(),
    database.withdrawals.find().toArray(),
    countUnsettledDocuments(database),
  ]);
  const charges = payments
    .filter(({ result }) => result?.outcome === 'approved')
    .map(({ _id, reference, amountMinor, result, refundKeys }) => ({
      paymentRef: _id,
      amountMinor,
      approvedAt: result.resolveAt,
      refundCount: refundKeys.length,
      checkoutStatus: checkouts.find((checkout) => checkout._id === reference)?.status,
      orders: orders.filter(({ paymentRef }) => paymentRef === _id),
    }));
  return { charges, payouts, checkouts, orders, withdrawals, unsettledCount };
}

export function isRefundedLateApproval({ checkoutStatus, orders, refundCount }) {
  return checkoutStatus === 'declined' && orders.length === 0 && refundCount === 1;
}

export function findUnmatchedCharges({ charges }) {
  return charges
    .filter((charge) => charge.orders.length !== 1 && !isRefundedLateApproval(charge))
    .map(({ paymentRef, orders }) => `${paymentRef} has ${orders.length} orders`);
}

export function findMissingOrderIds({ orders }, acknowledgedOrderIds) {
  return acknowledgedOrderIds.filter((id) => !orders.some(({ _id }) => _id === id));
}

/** The time from each charge's approval to its order, less the part that fell in an outage. */
export function calculateOrderDelaysMs({ charges }, outages) {
  return charges.flatMap(({ approvedAt, orders }) =>
    orders.map(({ createdAt }) =>
      outages.reduce(
        (delayMs, { startTime, endTime }) =>
          delayMs - Math.max(0, Math.min(endTime, createdAt) - Math.max(startTime, approvedAt)),
        createdAt - approvedAt,
      ),
    ),
  );
}

export function findOverdrawnStoreIds({ orders, payouts, withdrawals }) {
  const balancesMinor = new Map();
  const addAmount = (storeId, amountMinor) =>
    balancesMinor.set(storeId, (balancesMinor.get(storeId) ?? 0) + amountMinor);
  for (const { status, storeId, amountMinor, feeMinor } of orders) {
    if (status === 'completed') addAmount(storeId, amountMinor - feeMinor);
  }
  for (const { _id, amountMinor, transferKeys } of payouts) {
    const withdrawal = withdrawals.find(({ providerRef }) => providerRef === _id);
    addAmount(withdrawal?.storeId, -amountMinor * transferKeys.length);
  }
  return [...balancesMinor].filter(([, amountMinor]) => amountMinor < 0).map(([id]) => id);
}
