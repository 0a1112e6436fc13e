import { setTimeout as sleep } from 'node:timers/promises';

import { beforeAll, expect, test } from 'vitest';

import { retryRequest, startApiCluster } from './api-cluster.ts';
import {
  calculateOrderDelaysMs,
  findMissingOrderIds,
  findOverdrawnStoreIds,
  findUnmatchedCharges,
  isRefundedLateApproval,
  readLedger,
  waitForSettlement,
} from './ledger.ts';
import { startMongod } from './mongod-process.ts';
import { runPurchase, sendCallback } from './purchase-flow.ts';
import { createPurchaseRounds, runRound } from './workload.ts';
import { FakePaymentProvider, LATE_RESULT_DELAY_MS } from '../../dev/fake-payment-provider.ts';
import { connectDatabase } from '../../src/persistence/database.ts';
import { systemClock } from '../../src/providers/clock.ts';
import { APPROVED_CARD } from '../support/factories.ts';
import { createMany } from '../support/list-helpers.ts';

const ROUND_COUNT = 25;
const CUSTOMER_COUNT = 40;
const PROVIDER_OUTAGE_MS = 3000;
/** By round index. Every other round kills one API process. */
const OUTAGES = {
  4: restartMongod,
  8: interruptProvider,
  12: restartBothProcesses,
  16: restartMongod,
  20: interruptProvider,
};

async function restartMongod({ mongod, cluster }) {
  await mongod.kill();
  await mongod.start();
  await retryRequest(() => cluster.sendRequest({ method: 'GET', url: '/health' }));
}

async function interruptProvider({ provider }) {
  await provider.setAvailability(false);
  await sleep(PROVIDER_OUTAGE_MS);
  await provider.setAvailability(true);
}

async function restartBothProcesses({ cluster }) {
  await createMany(2, cluster.restartProcess);
}

/** Approves each payment that a fault left without a card, after its checkout was declined. */
async function approveAbandonedPayments({ cluster, database, provider }) {
  const payments = await database.db.collection('fakePayments').find({ result: null }).toArray();
  for (const { _id: paymentRef, reference } of payments) {
    await provider.confirmPayment({ paymentRef, card: APPROVED_CARD });
    await createMany(2, () => retryRequest(() => sendCallback(cluster, reference)));
  }
}

/** The process that accepts a late card sends its callback, unless it is killed first. */
function isCallbackDropped({ status, apiProcess, responseTime }) {
  return status === 202 && apiProcess.killTime < responseTime + LATE_RESULT_DELAY_MS;
}

async function runScenario() {
  await using resources = new AsyncDisposableStack();
  const mongod = await startMongod(resources);
  const databaseUrl = `mongodb://${mongod.address}/toile`;
  const cluster = await startApiCluster(resources, databaseUrl);
  const database = await connectDatabase(databaseUrl, { serverSelectionTimeoutMS: 60_000 });
  resources.defer(() => database.db.client.close());
  const provider = new FakePaymentProvider(database.db, systemClock);
  const services = { mongod, cluster, database, provider };

  const outages = [];
  async function injectFault(roundIndex) {
    if (!OUTAGES[roundIndex]) return cluster.restartProcess(roundIndex % 2);
    const startTime = Date.now();
    await OUTAGES[roundIndex](services);
    outages.push({ startTime, endTime: Date.now() });
  }

  const responses = [];
  const size = { roundCount: ROUND_COUNT, customerCount: CUSTOMER_COUNT };
  for (const [roundIndex, purchases] of (await createPurchaseRounds(cluster, size)).entries()) {
    await runRound(
      purchases,
      async (purchase) => responses.push(await runPurchase(cluster, purchase)),
      () => injectFault(roundIndex),
    );
  }
  await waitForSettlement(database);
  await approveAbandonedPayments(services);

  const ledger = await readLedger(database);
  const figures = {
    purchaseCount: responses.length,
    droppedCallbackCount: responses.filter(isCallbackDropped).length,
    chargeCount: ledger.charges.length,
    orderCount: ledger.orders.length,
    lateApprovalCount: ledger.charges.filter(isRefundedLateApproval).length,
    cancellationCount: ledger.orders.filter(({ status }) => status === 'cancelled').length,
    payoutCount: ledger.payouts.length,
    maxOrderDelayMs: Math.max(...calculateOrderDelaysMs(ledger, outages)),
  };
  await resources.disposeAsync();
  return { ledger, responses, figures: { ...figures, ...cluster.statistics } };
}

let ledger;
let responses;
let figures;

beforeAll(async () => {
  ({ ledger, responses, figures } = await runScenario());
  console.table(figures);
});

test.each([
  ['purchaseCount', 1000],
  ['killCount', 20],
  ['interruptedRequestCount', 20],
  ['droppedCallbackCount', 1],
  ['orderCount', 500],
  ['cancellationCount', 100],
  ['payoutCount', 5],
])('the run has a %s of at least %i', (figureName, minimum) => {
  expect(figures[figureName]).toBeGreaterThanOrEqual(minimum);
});

test('no API process exits by itself', () => {
  expect(figures.crashCount).toBe(0);
});

test('no checkout, refund or withdrawal stays pending', () => {
  expect(ledger.unsettledCount).toBe(0);
});

test('every approved charge has exactly one order, or was refunded as a late approval', () => {
  expect(findUnmatchedCharges(ledger)).toEqual([]);
});

test('every order has an approved charge of its amount', () => {
  const chargedOrders = ledger.charges.flatMap(({ amountMinor, orders }) =>
    orders.filter((order) => order.amountMinor === amountMinor),
  );

  expect(chargedOrders).toHaveLength(ledger.orders.length);
});

test('no purchase has two orders', () => {
  const purchases = new Set(ledger.orders.map((order) => `${order.customerId}:${order.productId}`));

  expect(purchases.size).toBe(ledger.orders.length);
});

test('every acknowledged order is stored', () => {
  const orderIds = responses.flatMap(({ body }) => body?.order?.id ?? []);

  expect(findMissingOrderIds(ledger, orderIds)).toEqual([]);
});

test('each order appears within 60 seconds of the services being up', () => {
  expect(figures.maxOrderDelayMs).toBeLessThan(60_000);
});

test('each cancelled order has one refund, and no other order has any', () => {
  const mismatchedCharges = ledger.charges.filter(({ orders, refundCount }) =>
    orders.some(({ status }) => refundCount !== Number(status === 'cancelled')),
  );

  expect(mismatchedCharges).toEqual([]);
});

test('each paid withdrawal has one transfer, and no other transfer exists', () => {
  const transferRefs = ledger.payouts.flatMap(({ _id, transferKeys }) =>
    transferKeys.map(() => _id),
  );
  const paidRefs = ledger.withdrawals
    .filter(({ status }) => status === 'paid')
    .map(({ providerRef }) => providerRef);

  expect(transferRefs.toSorted()).toEqual(paidRefs.toSorted());
});

test('no store is paid more than it earned', () => {
  expect(findOverdrawnStoreIds(ledger)).toEqual([]);
});
