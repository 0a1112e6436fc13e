import { expect, test, vi } from 'vitest';

import { refundOrder } from '../../src/modules/orders/order-status-service.ts';
import { closeOpenProblemReport } from '../../src/modules/orders/problem-report-service.ts';
import { liftSuspension, suspendAccount } from '../../src/modules/support/moderation-service.ts';
import {
  processWithdrawals,
  rejectWithdrawal,
} from '../../src/modules/withdrawals/payout-service.ts';
import { createOrder, requireSuccess } from '../support/factories.ts';
import { dropNextResponse, failNextCall } from '../support/fault-injection.ts';
import { listItems } from '../support/list-helpers.ts';
import { postProblemReport, prepareOrder, prepareReleasedOrder } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { advanceDays, advanceTimeAndRunJobs } from '../support/time-helpers.ts';

const server = setUpTestServer();

const ONE_TRANSFER = [{ amountMinor: 9000, status: 'paid', transferCount: 1 }];

function requestWithdrawal(designer, amountMinor = 9000) {
  return requireSuccess(designer.post('/withdrawals', { amountMinor }));
}

async function getLatestWithdrawal(designer) {
  return (await listItems(designer, '/withdrawals'))[0];
}

test('concurrent jobs pay released earnings once', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await requestWithdrawal(designer);

  await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()]);

  expect(await getLatestWithdrawal(designer)).toMatchObject({
    status: 'paid',
    expectedAt: null,
    providerRef: expect.any(String),
  });
  expect(await server.paymentProvider.listPayouts()).toMatchObject(ONE_TRANSFER);
});

test.each([
  [35, 'requested'],
  [36, 'paid'],
])(
  "%d days after the designer's own completion, the withdrawal is %s",
  async (dayCount, expectedStatus) => {
    const { designer } = await prepareOrder(server, { status: 'completed' });
    await requestWithdrawal(designer);
    await advanceDays(server, dayCount, [designer]);

    await server.runJobs();

    expect((await getLatestWithdrawal(designer)).status).toBe(expectedStatus);
  },
);

test('earnings that were paid out do not cover a second withdrawal', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await createOrder(server, { designer, status: 'completed' });
  await requestWithdrawal(designer);
  await advanceTimeAndRunJobs(server, 1000);
  await requestWithdrawal(designer);

  await server.runJobs();

  expect(await getLatestWithdrawal(designer)).toMatchObject({
    status: 'requested',
    expectedAt: '2040-02-15T00:00:00.000Z',
  });
});

test('an open report holds the payout past the report period', async () => {
  const { designer, customer, order } = await prepareOrder(server, { status: 'completed' });
  await postProblemReport(customer, order);
  await requestWithdrawal(designer);
  await advanceDays(server, 60, [designer]);

  await server.runJobs();

  expect(await getLatestWithdrawal(designer)).toMatchObject({
    status: 'requested',
    expectedAt: null,
  });
});

test('closing the report lets the payout proceed', async () => {
  const { designer, customer, order } = await prepareReleasedOrder(server);
  await postProblemReport(customer, order);
  await requestWithdrawal(designer);
  await server.runJobs();

  await closeOpenProblemReport(server.context, order.id);
  await advanceTimeAndRunJobs(server, 10_000);

  expect((await getLatestWithdrawal(designer)).status).toBe('paid');
});

test("the provider's rejection returns the amount to the balance", async () => {
  const payoutAccount = { holderName: 'Léa Martin', accountNumber: '0000000002' };
  const { designer } = await prepareReleasedOrder(server, { payoutAccount });
  await requestWithdrawal(designer);

  await server.runJobs();

  expect(await getLatestWithdrawal(designer)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'provider_rejected',
  });
  expect((await designer.get('/balance')).body.availableMinor).toBe(9000);
});

test('a refund that makes the balance negative rejects the withdrawal', async () => {
  const { designer, order } = await prepareReleasedOrder(server);
  await requestWithdrawal(designer);
  await refundOrder(server.context, order.id);

  await server.runJobs();

  expect(await getLatestWithdrawal(designer)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'negative_balance',
  });
});

test('a withdrawal stays processing throughout an outage', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await requestWithdrawal(designer);
  await server.paymentProvider.setAvailability(false);
  await server.runJobs();
  await advanceDays(server, 10, [designer]);

  await server.runJobs();

  expect((await getLatestWithdrawal(designer)).status).toBe('processing');
});

test.each([
  ['never reached the provider', failNextCall],
  ['lost its response', dropNextResponse],
])('a payout that %s is paid once', async (_description, injectFault) => {
  const { designer } = await prepareReleasedOrder(server);
  await requestWithdrawal(designer);
  injectFault(server.paymentProvider, 'createPayout');
  await server.runJobs();

  await advanceTimeAndRunJobs(server, 10_000);

  expect((await getLatestWithdrawal(designer)).status).toBe('paid');
  expect(await server.paymentProvider.listPayouts()).toMatchObject(ONE_TRANSFER);
});

test('a payout that the provider reports as pending stays processing', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await requestWithdrawal(designer);
  vi.spyOn(server.paymentProvider, 'createPayout').mockResolvedValue({
    payoutRef: 'payout_1',
    status: 'pending',
  });

  await server.runJobs();

  expect((await getLatestWithdrawal(designer)).status).toBe('processing');
});

test('nothing is paid while the owner is deleting the account', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await requestWithdrawal(designer);
  await server.database.users.updateOne(
    { _id: designer.id },
    { $set: { deletingAt: server.clock.getTime() } },
  );

  await processWithdrawals(server.context);

  expect(await server.paymentProvider.listPayouts()).toEqual([]);
});

test('nothing is paid while the owner is suspended', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await requestWithdrawal(designer);
  await suspendAccount(server.context, designer.id);

  await server.runJobs();

  expect(await server.paymentProvider.listPayouts()).toEqual([]);
});

test('lifting the suspension lets the payout proceed', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await requestWithdrawal(designer);
  await suspendAccount(server.context, designer.id);
  await server.runJobs();

  await liftSuspension(server.context, designer.id);
  await advanceTimeAndRunJobs(server, 10_000);

  expect(await server.paymentProvider.listPayouts()).toMatchObject(ONE_TRANSFER);
});

test('a withdrawal that support rejected is not paid', async () => {
  const { designer } = await prepareReleasedOrder(server);
  const withdrawal = await requestWithdrawal(designer);

  await rejectWithdrawal(server.context, withdrawal.id);
  await server.runJobs();

  expect(await getLatestWithdrawal(designer)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'support',
  });
  expect(await server.paymentProvider.listPayouts()).toEqual([]);
});

test('support cannot reject a processing withdrawal', async () => {
  const { designer } = await prepareReleasedOrder(server);
  const withdrawal = await requestWithdrawal(designer);
  dropNextResponse(server.paymentProvider, 'createPayout');
  await server.runJobs();

  await expect(rejectWithdrawal(server.context, withdrawal.id)).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});
