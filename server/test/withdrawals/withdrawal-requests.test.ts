import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { presentWithdrawal } from '../../src/modules/withdrawals/withdrawal-presenter.ts';
import { createOrder } from '../support/factories.ts';
import { pauseNextCall } from '../support/fault-injection.ts';
import { listItems } from '../support/list-helpers.ts';
import { prepareOrder, prepareReleasedOrder } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

test('a withdrawal within the balance is listed as requested, with its expected date', async () => {
  const { designer } = await prepareOrder(server, { status: 'completed' });

  await designer.post('/withdrawals', { amountMinor: 5000 });

  expect(await listItems(designer, '/withdrawals')).toMatchObject([
    { amountMinor: 5000, status: 'requested', expectedAt: '2040-02-15T00:00:00.000Z' },
  ]);
});

test.each([
  [4000, '2040-01-10T12:00:00.000Z'],
  [4001, '2040-02-15T00:00:00.000Z'],
])(
  'amountMinor %d after a payout of 5000 from 9000 released is expected at %s',
  async (amountMinor, expectedAt) => {
    const { designer } = await prepareReleasedOrder(server);
    await createOrder(server, { designer, status: 'completed' });
    await designer.post('/withdrawals', { amountMinor: 5000 });
    await server.runJobs();

    const { body } = await designer.post('/withdrawals', { amountMinor });

    expect(body.expectedAt).toBe(expectedAt);
  },
);

test('a withdrawal that was read before its payout started is not presented as held', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await designer.post('/withdrawals', { amountMinor: 9000 });
  const staleWithdrawal = await server.database.withdrawals.findOne();
  await server.runJobs();

  const { expectedAt } = await presentWithdrawal(server.context, staleWithdrawal);

  expect(expectedAt).toBe('2040-01-10T12:00:00.000Z');
});

test('a request sums the earnings once', async () => {
  const { designer } = await prepareReleasedOrder(server);
  const aggregateOrders = vi.spyOn(server.database.orders, 'aggregate');

  await designer.post('/withdrawals', { amountMinor: 5000 });

  expect(aggregateOrders).toHaveBeenCalledOnce();
});

test.each([
  [9001, 'insufficient_balance'],
  [999, 'withdrawal_below_minimum'],
  [0, 'validation_failed'],
  [-1000, 'validation_failed'],
  [1000.5, 'validation_failed'],
])('amountMinor %d of a balance of 9000 answers %s', async (amountMinor, expectedCode) => {
  const { designer } = await prepareReleasedOrder(server);

  expect((await designer.post('/withdrawals', { amountMinor })).error.code).toBe(expectedCode);
});

test.each([
  ['USD', 1000],
  ['NGN', 1000],
  ['INR', 1000],
  ['JPY', 10],
  ['KWD', 10_000],
])('the minimum in %s is %d', async (currency, minimumMinor) => {
  const { designer } = await prepareReleasedOrder(server, { currency, priceMinor: 50_000 });

  const belowResponse = await designer.post('/withdrawals', { amountMinor: minimumMinor - 1 });
  const exactResponse = await designer.post('/withdrawals', { amountMinor: minimumMinor });

  expect(belowResponse.error.code).toBe('withdrawal_below_minimum');
  expect(exactResponse.body.status).toBe('requested');
});

test.each([
  [4000, 'withdrawal_pending'],
  [4001, 'insufficient_balance'],
])('amountMinor %d while 5000 of 9000 is pending answers %s', async (amountMinor, expectedCode) => {
  const { designer } = await prepareReleasedOrder(server);
  await designer.post('/withdrawals', { amountMinor: 5000 });

  expect((await designer.post('/withdrawals', { amountMinor })).error.code).toBe(expectedCode);
});

test.each([
  [9000, 'payout_account_required'],
  [9500, 'insufficient_balance'],
])('amountMinor %d without a payout account answers %s', async (amountMinor, expectedCode) => {
  const { designer } = await prepareReleasedOrder(server, { payoutAccount: undefined });

  expect((await designer.post('/withdrawals', { amountMinor })).error.code).toBe(expectedCode);
});

test('answers payments_unavailable without a provider', async () => {
  const { designer } = await prepareReleasedOrder(server);
  server.context.paymentProvider = null;

  expect((await designer.post('/withdrawals', { amountMinor: 5000 })).error.code).toBe(
    'payments_unavailable',
  );
});

test('one of two concurrent withdrawals of 60.00 from 90.00 is accepted', async () => {
  const { designer } = await prepareReleasedOrder(server);

  const responses = await Promise.all(
    [1, 2].map(() => designer.post('/withdrawals', { amountMinor: 6000 })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a request is checked again if another was paid after it read the balance', async () => {
  const { designer } = await prepareReleasedOrder(server);
  const insertion = pauseNextCall(server.database.withdrawals, 'insertOne');
  const responsePromise = designer.post('/withdrawals', { amountMinor: 6000 });
  await insertion.startedPromise;
  await designer.post('/withdrawals', { amountMinor: 6000 });
  await server.runJobs();

  insertion.resume();

  expect((await responsePromise).error.code).toBe('insufficient_balance');
});

test('a retry with the same key returns the first response', async () => {
  const { designer } = await prepareReleasedOrder(server);
  const headers = { 'idempotency-key': randomUUID() };
  const firstResponse = await designer.post('/withdrawals', { amountMinor: 9000 }, headers);

  const retryResponse = await designer.post('/withdrawals', { amountMinor: 9000 }, headers);

  expect(retryResponse.body).toEqual(firstResponse.body);
});

test('concurrent requests with one key return one withdrawal', async () => {
  const { designer } = await prepareReleasedOrder(server);
  const headers = { 'idempotency-key': randomUUID() };

  const [first, second] = await Promise.all(
    [1, 2].map(() => designer.post('/withdrawals', { amountMinor: 6000 }, headers)),
  );

  expect(await listItems(designer, '/withdrawals')).toEqual([first.body]);
  expect(second.body).toEqual(first.body);
});

test("another store's withdrawals are not listed", async () => {
  const { designer } = await prepareReleasedOrder(server);
  const { designer: otherDesigner } = await prepareReleasedOrder(server);
  await otherDesigner.post('/withdrawals', { amountMinor: 5000 });

  expect(await listItems(designer, '/withdrawals')).toEqual([]);
});
