import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { uploadImage } from '../support/factories.ts';
import { createMany } from '../support/list-helpers.ts';
import { getOrder, prepareOrder } from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

function postUpdate(user, order, fields, headers) {
  return user.post(
    `/orders/${order.id}/progress-updates`,
    { text: 'Bodice is cut.', ...fields },
    headers,
  );
}

test('the customer sees an update with the status at its time', async () => {
  const { designer, customer, order } = await prepareOrder(server, { status: 'in_progress' });

  await postUpdate(designer, order);

  expect((await getOrder(customer, order)).progressUpdates).toMatchObject([
    { status: 'in_progress', text: 'Bodice is cut.' },
  ]);
});

test("the customer can load an update's private photo", async () => {
  const { designer, customer, order } = await prepareOrder(server);
  const { url } = await uploadImage(designer, 'order');

  await postUpdate(designer, order, { imageUrls: [url] });

  expect((await customer.get(url)).status).toBe(200);
});

test('concurrent requests with one key add one update', async () => {
  const { designer, order } = await prepareOrder(server);
  const headers = { 'idempotency-key': randomUUID() };

  await createMany(5, () => postUpdate(designer, order, {}, headers));

  expect((await getOrder(designer, order)).progressUpdates).toHaveLength(1);
});

test('refuses a key that was used with other text', async () => {
  const { designer, order } = await prepareOrder(server);
  const headers = { 'idempotency-key': randomUUID() };
  await postUpdate(designer, order, {}, headers);

  const response = await postUpdate(designer, order, { text: 'Hem is pinned.' }, headers);

  expect(response.error.code).toBe('idempotency_key_reused');
});

test('the customer cannot add an update', async () => {
  const { customer, order } = await prepareOrder(server);

  expect((await postUpdate(customer, order)).error.code).toBe('not_found');
});

test.each(['completed', 'cancelled'])('refuses an update of a %s order', async (status) => {
  const { designer, order } = await prepareOrder(server, { status });

  expect((await postUpdate(designer, order)).error.code).toBe('invalid_transition');
});

test('refuses one of 31 concurrent updates', async () => {
  const { designer, order } = await prepareOrder(server);

  const responses = await createMany(31, () => postUpdate(designer, order));

  expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(['limit_exceeded']);
});
