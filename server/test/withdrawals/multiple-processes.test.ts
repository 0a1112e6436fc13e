import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../support/api-client.ts';
import { startApiProcess } from '../support/api-process.ts';
import { createCustomer, createDesigner, createOrder, postOrder } from '../support/factories.ts';
import { createMany, createProducts, listItems } from '../support/list-helpers.ts';
import {
  APPROVED_LATE_CARD,
  getOrder,
  patchStatus,
  prepareCheckout,
  prepareOrder,
} from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
let apiProcesses;

beforeAll(async () => {
  apiProcesses = await Promise.all([startApiProcess(server), startApiProcess(server)]);
});

afterAll(() => Promise.all(apiProcesses.map((apiProcess) => apiProcess.stop())));

function connectToEachProcess(user) {
  return apiProcesses.map((apiProcess) => createApiClient(apiProcess, user.token));
}

/** Makes the late result and the first poll of its checkout due now instead of in 5 seconds. */
async function skipLateResultDelay() {
  const { db, checkouts } = server.database;
  await db.collection('fakePayments').updateMany({}, { $set: { 'result.resolveAt': new Date() } });
  await checkouts.updateMany({ status: 'pending' }, { $set: { nextAttemptAt: new Date() } });
}

test('one of 50 concurrent withdrawals across two processes is accepted', async () => {
  const { designer } = await prepareOrder(apiProcesses[0], { status: 'completed' });
  const clients = connectToEachProcess(designer);

  const responses = await createMany(50, (index) =>
    clients[index % 2].post('/withdrawals', { amountMinor: 1000 }),
  );

  expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(
    Array(49).fill('withdrawal_pending'),
  );
  expect(await listItems(designer, '/withdrawals')).toHaveLength(1);
});

test('a cancellation racing in_progress applies one of them, with a refund only if cancelled', async () => {
  const [apiProcess] = apiProcesses;
  const designer = await createDesigner(apiProcess);
  const customer = await createCustomer(apiProcess);
  const products = await createProducts(designer, 15);
  const orders = await createMany(15, (index) =>
    createOrder(apiProcess, { designer, customer, product: products[index], status: 'confirmed' }),
  );
  const [firstClient, secondClient] = connectToEachProcess(designer);

  for (const order of orders) {
    const responses = await Promise.all([
      patchStatus(firstClient, order, 'cancelled'),
      patchStatus(secondClient, order, 'in_progress'),
    ]);

    const { status, statusHistory, paymentRef } = await getOrder(designer, order);
    const payment = (await listItems(designer, '/dev/payments')).find(
      (item) => item.paymentRef === paymentRef,
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect(statusHistory).toHaveLength(3);
    expect([
      ['cancelled', 1],
      ['in_progress', 0],
    ]).toContainEqual([status, payment.refundCount]);
  }
});

test('a late approval becomes an order after the process that took it is killed', async () => {
  const killedProcess = await startApiProcess(server);
  onTestFinished(() => killedProcess.stop());
  const { customer, orderFields } = await prepareCheckout(killedProcess);
  const survivingClient = createApiClient(apiProcesses[0], customer.token);
  const { body } = await postOrder(customer, { ...orderFields, card: APPROVED_LATE_CARD });

  await killedProcess.stop('SIGKILL');
  await skipLateResultDelay();

  await expect
    .poll(() => listItems(survivingClient, '/orders'), { timeout: 30_000, interval: 250 })
    .toMatchObject([{ id: body.checkoutId }]);
});

test('an outage that one process starts applies to the other', async () => {
  const { customer, orderFields } = await prepareCheckout(apiProcesses[0]);

  await createApiClient(apiProcesses[1]).put('/dev/payment-provider', { isAvailable: false });

  expect((await postOrder(customer, orderFields)).error.code).toBe('payments_unavailable');
});
