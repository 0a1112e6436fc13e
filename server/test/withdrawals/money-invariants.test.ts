import { MILLISECONDS_PER_DAY } from '@toile/contract';
import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { refundOrder } from '../../src/modules/orders/order-status-service.ts';
import { rejectWithdrawal } from '../../src/modules/withdrawals/payout-service.ts';
import {
  advanceOrder,
  buildOrderFields,
  createCustomer,
  createDesigner,
  createProduct,
  postOrder,
  requireSuccess,
} from '../support/factories.ts';
import { dropNextResponse } from '../support/fault-injection.ts';
import { listItems } from '../support/list-helpers.ts';
import { patchStatus, postProblemReport } from '../support/order-helpers.ts';
import { clearDatabase } from '../support/test-database.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { advanceDays, advanceTimeAndRunJobs } from '../support/time-helpers.ts';

const server = setUpTestServer();

/** Each action may be refused by the API; the invariants must hold either way. */
const ACTIONS = {
  async placeOrder({ designer, customer }, value) {
    const product = await createProduct(designer, { priceMinor: 2000 + value, leadDays: 3 });
    const { body } = await postOrder(customer, await buildOrderFields(customer, product));
    const status = ['paid', 'confirmed', 'shipped', 'shipped', 'completed', 'completed'][value % 6];
    if (body.order) await advanceOrder(designer, body.order, status);
  },
  async withdraw({ designer }, value) {
    const { availableMinor } = await requireSuccess(designer.get('/balance'));
    const amountMinor = Math.round(availableMinor * [0.3, 0.6, 1, 1, 1.1][value % 5]);
    await designer.post('/withdrawals', { amountMinor });
  },
  async rejectWithdrawals({ designer }) {
    const withdrawals = await listItems(designer, '/withdrawals');
    const requestedWithdrawals = withdrawals.filter(({ status }) => status === 'requested');
    await Promise.all(requestedWithdrawals.map(({ id }) => rejectWithdrawal(server.context, id)));
  },
  setPayoutAccount: ({ designer }, value) =>
    designer.patch(`/stores/${designer.storeId}`, {
      payoutAccount: { holderName: 'Léa', accountNumber: ['12344417', '0000000002'][value % 2] },
    }),
  setAvailability: (_parties, value) => server.paymentProvider.setAvailability(value % 3 > 0),
  dropResponse: (_parties, value) =>
    dropNextResponse(
      server.paymentProvider,
      ['confirmPayment', 'refundPayment', 'createPayout'][value % 3],
    ),
  advanceClock: ({ designer, customer }, value) =>
    advanceDays(server, value % 20, [designer, customer]),
};

const ORDER_ACTIONS = {
  cancel: ({ designer }, order) => patchStatus(designer, order, 'cancelled'),
  complete: ({ designer }, order) => patchStatus(designer, order, 'completed'),
  confirmReceipt: ({ customer }, order) => patchStatus(customer, order, 'completed'),
  openReport: ({ customer }, order) => postProblemReport(customer, order),
  closeReport: ({ customer }, order) =>
    customer.post(`/orders/${order.id}/problem-reports/${order.problemReports.at(-1)?.id}/close`),
  refund: (_parties, order) => refundOrder(server.context, order.id),
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('placeOrder', 'withdraw', 'advanceClock') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys({ ...ACTIONS, ...ORDER_ACTIONS })) },
  ),
  value: fc.nat(100_000),
});

async function runStep(parties, { actionName, value }) {
  if (actionName in ACTIONS) return ACTIONS[actionName](parties, value);
  const orders = await listItems(parties.customer, '/orders');
  if (orders.length > 0) await ORDER_ACTIONS[actionName](parties, orders[value % orders.length]);
}

function sumBy(items, getAmount) {
  return items.reduce((totalMinor, item) => totalMinor + getAmount(item), 0);
}

/** The release rule, restated from the order's history without `earningsReleaseAt`. */
function isReleased(order) {
  if (order.problemReports.some(({ status }) => status === 'open')) return false;
  const periodStartMs = Math.max(
    Date.parse(order.dueDate) + MILLISECONDS_PER_DAY,
    order.statusHistory.at(-1).at,
  );
  return (
    order.receiptConfirmedAt !== null ||
    server.clock.getTime() >= periodStartMs + 14 * MILLISECONDS_PER_DAY
  );
}

async function readLedger() {
  const orders = await server.database.orders.find({ status: 'completed' }).toArray();
  const withdrawals = await server.database.withdrawals.find().toArray();
  const getEarnings = ({ amountMinor }) => amountMinor - Math.round(amountMinor / 10);
  const sumWithdrawals = (...statuses) =>
    sumBy(
      withdrawals.filter(({ status }) => statuses.includes(status)),
      ({ amountMinor }) => amountMinor,
    );
  return {
    salesMinor: sumBy(orders, ({ amountMinor }) => amountMinor),
    feesMinor: sumBy(orders, ({ feeMinor }) => feeMinor),
    earnedMinor: sumBy(orders, getEarnings),
    releasedMinor: sumBy(orders.filter(isReleased), getEarnings),
    withdrawnMinor: sumWithdrawals('requested', 'processing', 'paid'),
    committedMinor: sumWithdrawals('processing', 'paid'),
    paidMinor: sumWithdrawals('paid'),
  };
}

/** Returns the ledger after the jobs. */
async function runJobsAndCheckPayouts() {
  const previousLedger = await readLedger();
  await advanceTimeAndRunJobs(server, 10_000);
  const ledger = await readLedger();
  // A later refund or report may lower releasedMinor, so only an increase is bounded by it.
  expect(ledger.committedMinor).toBeLessThanOrEqual(
    Math.max(ledger.releasedMinor, previousLedger.committedMinor),
  );
  return ledger;
}

async function checkBalance(designer, ledger) {
  const dashboard = await requireSuccess(designer.get('/dashboard'));
  expect(dashboard.earnedMinor + ledger.feesMinor).toBe(ledger.salesMinor);
  expect(dashboard.availableMinor).toBe(ledger.earnedMinor - ledger.withdrawnMinor);
}

/** Returns the total that the provider paid out. */
async function checkProviderRecords() {
  const orders = await server.database.orders.find().sort({ paymentRef: 1 }).toArray();
  const payments = await server.paymentProvider.listPayments();
  expect(
    payments.sort((first, second) => first.paymentRef.localeCompare(second.paymentRef)),
  ).toEqual(
    orders.map(({ paymentRef, amountMinor, status }) => ({
      paymentRef,
      amountMinor,
      status: 'approved',
      refundCount: Number(status === 'cancelled'),
    })),
  );
  const payouts = (await server.paymentProvider.listPayouts()).filter(
    ({ status }) => status === 'paid',
  );
  const transferredMinor = sumBy(
    payouts,
    ({ amountMinor, transferCount }) => amountMinor * transferCount,
  );
  expect(transferredMinor).toBe((await readLedger()).paidMinor);
  return transferredMinor;
}

test('random sequences neither lose nor duplicate money', { timeout: 180_000 }, async () => {
  const transferredTotals = [];
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }),
    async (steps) => {
      await clearDatabase(server.database);
      const parties = {
        designer: await createDesigner(server),
        customer: await createCustomer(server),
      };
      for (const step of steps) {
        await runStep(parties, step);
        const ledger = await runJobsAndCheckPayouts();
        await checkBalance(parties.designer, ledger);
      }
      vi.restoreAllMocks();
      await server.paymentProvider.setAvailability(true);
      await runJobsAndCheckPayouts();
      transferredTotals.push(await checkProviderRecords());
    },
  );

  await fc.assert(property, { seed: 20_400_110, numRuns: 25 });

  // Guards against sequences that never reach a payout.
  expect(transferredTotals.filter((totalMinor) => totalMinor > 0).length).toBeGreaterThanOrEqual(5);
});
