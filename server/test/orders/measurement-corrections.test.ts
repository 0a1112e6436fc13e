import { expect, test } from 'vitest';

import { postOrder } from '../support/factories.ts';
import { createMany } from '../support/list-helpers.ts';
import { getOrder, prepareCheckout, prepareOrder } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

function putMeasurements(user, order, values = { chest: 92, waist: 78, hips: 99 }) {
  return user.put(`/orders/${order.id}/measurements`, { unit: 'cm', values });
}

test('editing a set does not change an order', async () => {
  const { customer, order } = await prepareOrder(server);

  await customer.patch(`/measurement-sets/${order.measurementSetId}`, { values: { waist: 80 } });

  expect((await getOrder(customer, order)).measurementSnapshot.values.waist).toBe(74);
});

test.each(['paid', 'confirmed'])(
  'a correction of a %s order keeps the earlier snapshot',
  async (status) => {
    const { designer, customer, order } = await prepareOrder(server, { status });

    await putMeasurements(customer, order);

    expect(await getOrder(designer, order)).toMatchObject({
      measurementSnapshot: { label: 'Me', values: { waist: 78 } },
      replacedMeasurementSnapshots: [
        { values: { waist: 74 }, replacedAt: '2040-01-10T12:00:00.000Z' },
      ],
    });
  },
);

test('a correction is pushed to the designer', async () => {
  const { designer, customer, order } = await prepareOrder(server);

  await putMeasurements(customer, order);

  expect(server.notifier.notifications.at(-1)).toMatchObject({
    userId: designer.id,
    event: { type: 'order_updated', orderId: order.id },
    push: { body: 'The customer corrected the measurements.' },
  });
});

test('concurrent identical corrections replace the snapshot once', async () => {
  const { customer, order } = await prepareOrder(server);

  await createMany(5, () => putMeasurements(customer, order));

  expect((await getOrder(customer, order)).replacedMeasurementSnapshots).toHaveLength(1);
});

test.each(['in_progress', 'completed', 'cancelled'])(
  'refuses a correction of a %s order',
  async (status) => {
    const { customer, order } = await prepareOrder(server, { status });

    expect((await putMeasurements(customer, order)).error.code).toBe('correction_period_ended');
  },
);

test('refuses a correction without a required measurement', async () => {
  const { customer, orderFields } = await prepareCheckout(server, {
    requiredMeasurementKeys: ['chest'],
  });
  const { order } = (await postOrder(customer, orderFields)).body;

  const response = await putMeasurements(customer, order, { waist: 78 });

  expect(response.error.code).toBe('measurements_missing');
});

test('the designer cannot correct the measurements', async () => {
  const { designer, order } = await prepareOrder(server);

  expect((await putMeasurements(designer, order)).error.code).toBe('not_found');
});

test('refuses an eleventh correction', async () => {
  const { customer, order } = await prepareOrder(server);
  await createMany(10, (index) => putMeasurements(customer, order, { waist: 60 + index }));

  expect((await putMeasurements(customer, order)).error.code).toBe('limit_exceeded');
});
