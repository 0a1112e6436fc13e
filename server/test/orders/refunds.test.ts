import { MILLISECONDS_PER_DAY, ORDER_STATUSES } from '@toile/contract';
import { expect, test } from 'vitest';

import { refundOrder } from '../../src/modules/orders/order-status-service.ts';
import { dropNextResponse, failNextCall } from '../support/fault-injection.ts';
import {
  getOrder,
  patchStatus,
  postProblemReport,
  prepareOrder,
} from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { advanceTimeAndRunJobs } from '../support/time-helpers.ts';

const server = setUpTestServer();

const ONE_REFUND = [{ amountMinor: 10_000, refundCount: 1 }];

test.each(['customer', 'designer'])("the %s's cancellation refunds at once", async (role) => {
  const { order, [role]: user } = await prepareOrder(server);

  const { body } = await patchStatus(user, order, 'cancelled');

  expect(body).toMatchObject({ cancelledBy: role, refundStatus: 'refunded' });
  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_REFUND);
});

test('concurrent cancellations and jobs refund once', async () => {
  const { designer, customer, order } = await prepareOrder(server);

  await Promise.all([
    patchStatus(designer, order, 'cancelled'),
    patchStatus(customer, order, 'cancelled'),
    server.runJobs(),
    server.runJobs(),
  ]);

  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_REFUND);
});

test('a cancellation during an outage succeeds with its refund pending', async () => {
  const { customer, order } = await prepareOrder(server);
  await server.paymentProvider.setAvailability(false);

  const { body } = await patchStatus(customer, order, 'cancelled');

  expect(body).toMatchObject({ status: 'cancelled', refundStatus: 'pending' });
});

test.each([
  ['never reached the provider', failNextCall],
  ['lost its response', dropNextResponse],
])('the job completes, once, a refund that %s', async (_description, injectFault) => {
  const { customer, order } = await prepareOrder(server);
  injectFault(server.paymentProvider, 'refundPayment');
  await patchStatus(customer, order, 'cancelled');

  await server.runJobs();

  expect((await getOrder(customer, order)).refundStatus).toBe('refunded');
  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_REFUND);
});

test('an order left paid for 7 days is cancelled and refunded', async () => {
  const { customer, order } = await prepareOrder(server);

  await advanceTimeAndRunJobs(server, 7 * MILLISECONDS_PER_DAY);

  expect(await getOrder(customer, order)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'timeout',
    refundStatus: 'refunded',
  });
});

test.each([
  ['paid', 7 * MILLISECONDS_PER_DAY - 1],
  ['confirmed', 8 * MILLISECONDS_PER_DAY],
])('a %s order is not cancelled after %d ms', async (status, durationMs) => {
  const { customer, order } = await prepareOrder(server, { status });

  await advanceTimeAndRunJobs(server, durationMs);

  expect((await getOrder(customer, order)).status).toBe(status);
});

test.each(ORDER_STATUSES)('a support refund of a %s order leaves one refund', async (status) => {
  const { customer, order } = await prepareOrder(server, { status });

  await refundOrder(server.context, order.id);

  expect((await getOrder(customer, order)).status).toBe('cancelled');
  expect(await server.paymentProvider.listPayments()).toMatchObject(ONE_REFUND);
});

test('a support refund closes the open problem report', async () => {
  const { customer, order } = await prepareOrder(server, { status: 'shipped' });
  await postProblemReport(customer, order);

  await refundOrder(server.context, order.id);

  expect((await getOrder(customer, order)).problemReports).toMatchObject([{ status: 'closed' }]);
});

test('a support refund of an unknown order fails with not_found', async () => {
  await expect(refundOrder(server.context, 'a'.repeat(24))).rejects.toMatchObject({
    code: 'not_found',
  });
});
