import { ORDER_STATUSES } from '@toile/contract';
import { expect, test } from 'vitest';

import { getOrder, patchStatus, prepareOrder } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

const ALLOWED_ROWS = [
  ['designer', 'paid', 'confirmed'],
  ['designer', 'paid', 'cancelled'],
  ['designer', 'confirmed', 'in_progress'],
  ['designer', 'confirmed', 'cancelled'],
  ['designer', 'in_progress', 'ready'],
  ['designer', 'ready', 'shipped'],
  ['designer', 'shipped', 'completed'],
  ['customer', 'paid', 'cancelled'],
  ['customer', 'shipped', 'completed'],
];
const ALL_ROWS = ['designer', 'customer'].flatMap((role) =>
  ORDER_STATUSES.flatMap((source) => ORDER_STATUSES.map((target) => [role, source, target])),
);
const UNCHANGED_ROWS = ALL_ROWS.filter(([, source, target]) => source === target);
const REFUSED_ROWS = ALL_ROWS.filter(
  (row) => ![...ALLOWED_ROWS, ...UNCHANGED_ROWS].map(String).includes(String(row)),
);

test.each(ALLOWED_ROWS)('the %s moves a %s order to %s', async (role, source, target) => {
  const { order, [role]: user } = await prepareOrder(server, { status: source });

  const { body } = await patchStatus(user, order, target);

  expect(body.status).toBe(target);
  expect(body.statusHistory).toEqual([
    ...order.statusHistory,
    { status: target, at: '2040-01-10T12:00:00.000Z' },
  ]);
});

test.each(UNCHANGED_ROWS)(
  "the %s's request for the current status %s changes nothing",
  async (role, status) => {
    const { order, [role]: user } = await prepareOrder(server, { status });
    const expectedOrder = await getOrder(user, order);

    const { body } = await patchStatus(user, order, status);

    expect(body).toEqual(expectedOrder);
  },
);

test.each(REFUSED_ROWS)('the %s cannot move a %s order to %s', async (role, source, target) => {
  const { order, [role]: user } = await prepareOrder(server, { status: source });

  const response = await patchStatus(user, order, target);

  expect(response.error.code).toBe('invalid_transition');
  expect((await getOrder(user, order)).status).toBe(source);
});
