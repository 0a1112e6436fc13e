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
const SOURCE_ROWS = ['designer', 'customer'].flatMap((role) =>
  ORDER_STATUSES.map((source) => [role, source]),
);

/** Every status but `source` and its targets in ALLOWED_ROWS. */
function listRefusedTargets(role, source) {
  const allowedTargets = ALLOWED_ROWS.filter(
    ([rowRole, rowSource]) => rowRole === role && rowSource === source,
  ).map(([, , target]) => target);
  return ORDER_STATUSES.filter((target) => target !== source && !allowedTargets.includes(target));
}

test.each(ALLOWED_ROWS)('the %s moves a %s order to %s', async (role, source, target) => {
  const { order, [role]: user } = await prepareOrder(server, { status: source });

  const { body } = await patchStatus(user, order, target);

  expect(body.status).toBe(target);
  expect(body.statusHistory).toEqual([
    ...order.statusHistory,
    { status: target, at: '2040-01-10T12:00:00.000Z' },
  ]);
});

test.each(SOURCE_ROWS)(
  "the %s's request for the current status %s changes nothing",
  async (role, status) => {
    const { order, [role]: user } = await prepareOrder(server, { status });
    const expectedOrder = await getOrder(user, order);

    const { body } = await patchStatus(user, order, status);

    expect(body).toEqual(expectedOrder);
  },
);

test.each(SOURCE_ROWS)(
  'the %s cannot move a %s order to any other status',
  async (role, source) => {
    const { order, [role]: user } = await prepareOrder(server, { status: source });

    for (const target of listRefusedTargets(role, source)) {
      const response = await patchStatus(user, order, target);

      expect(response.error?.code, `target ${target}`).toBe('invalid_transition');
    }
    expect((await getOrder(user, order)).status).toBe(source);
  },
);
