import { beforeEach, expect, test } from 'vitest';

import { spyOnTimeouts } from './timeout-spy.ts';
import { buildDevServer } from '../../dev/build-dev-server.ts';
import { postOrder } from '../support/factories.ts';
import { listItems } from '../support/list-helpers.ts';
import { APPROVED_LATE_CARD, DECLINED_CARD, prepareCheckout } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

beforeEach(async () => {
  await server.fastify.close();
  server.fastify = await buildDevServer(server.context);
});

test('the dev server reports a late approval by callback, with no job running', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  const expireTimeout = spyOnTimeouts();
  await postOrder(customer, { ...orderFields, card: APPROVED_LATE_CARD });

  server.clock.advanceBy(5000);
  expireTimeout(5000);

  await expect.poll(() => listItems(customer, '/orders'), { timeout: 15_000 }).toHaveLength(1);
});

test('GET /dev/payments lists each payment with its status', async () => {
  const { customer, orderFields } = await prepareCheckout(server);

  await postOrder(customer, { ...orderFields, card: DECLINED_CARD });

  expect(await listItems(customer, '/dev/payments')).toEqual([
    { paymentRef: expect.any(String), amountMinor: 10_000, status: 'declined', refundCount: 0 },
  ]);
});
