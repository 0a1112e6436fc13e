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
  createMeasurementSet,
  createProduct,
  postOrder,
  requireSuccess,
  uploadImage,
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
  async placeOrder({ designer, customer, imageUrls, measurementSetId }, value) {
    const priceMinor = 2000 + value;
    const product = await createProduct(designer, { priceMinor, leadDays: 3, imageUrls });
    const orderFields = await buildOrderFields(customer, product, { measurementSetId });
    const { body } = await postOrder(customer, orderFields);
    const status = ['paid', 'confirmed', 'shipped', 'shipped', 'completed', 'completed'][value % 6];
    if (body.order) await advanceOrder(designer, body.order, status);
  },
  async requestWithdrawal({ designer }, value) {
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
  setAvailability: (_scenario, value) => server.paymentProvider.setAvailability(value % 3 > 0),
  dropResponse: (_scenario, value) =>
    dropNextResponse(
      server.paymentProvider,
      ['confirmPayment', 'refundPayment', 'createPayout'][value % 3],
    ),
  advanceClock: ({ designer, customer }, value) =>
    advanceDays(server, value % 20, [designer, customer]),
};

const ORDER_ACTIONS = {
  cancelOrder: ({ designer }, order) => patchStatus(designer, order, 'cancelled'),
  completeOrder: ({ designer }, order) => patchStatus(designer, order, 'completed'),
  confirmReceipt: ({ customer }, order) => patchStatus(customer, order, 'completed'),
  openReport: ({ customer }, order) => postProblemReport(customer, order),
  closeReport: ({ customer }, order) =>
    customer.post(`/orders/${order.id}/problem-reports/${order.problemReports.at(-1)?.id}/close`),
  refundOrder: (_scenario, order) => refundOrder(server.context, order.id),
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('placeOrder', 'requestWithdrawal', 'advanceClock') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys({ ...ACTIONS, ...ORDER_ACTIONS })) },
  ),
  value: fc.nat(100_000),
});

async function prepareScenario() {
  const [designer, customer] = await Promise.all([createDesigner(server), createCustomer(server)]);
  return {
    designer,
    customer,
    imageUrls: [(await uploadImage(designer, 'product')).url],
    measurementSetId: (await createMeasurementSet(customer)).id,
  };
}

async function runStep(scenario, { actionName, value }) {
  if (actionName in ACTIONS) return ACTIONS[actionName](scenario, value);
  const orders = await listItems(scenario.customer, '/orders');
  if (orders.length > 0) await ORDER_ACTIONS[actionName](scenario, orders[value % orders.length]);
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
  const [orders, withdrawals] = await Promise.all([
    server.database.orders.find({ status: 'completed' }).toArray(),
    server.database.withdrawals.find().toArray(),
  ]);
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
async function runJobsAndCheckPayouts(previousLedger) {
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
      const scenario = await prepareScenario();
      let ledger = await readLedger();
      for (const step of steps) {
        await runStep(scenario, step);
        ledger = await runJobsAndCheckPayouts(ledger);
        await checkBalance(scenario.designer, ledger);
      }
      vi.restoreAllMocks();
      await server.paymentProvider.setAvailability(true);
      await runJobsAndCheckPayouts(ledger);
      transferredTotals.push(await checkProviderRecords());
    },
  );

  await fc.assert(property, { seed: 20_400_110, numRuns: 25 });

  // Guards against sequences that never reach a payout.
  expect(transferredTotals.filter((totalMinor) => totalMinor > 0).length).toBeGreaterThanOrEqual(5);
});
