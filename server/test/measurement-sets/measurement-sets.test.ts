import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createCustomer, createMeasurementSet } from '../support/factories.ts';
import { createMany } from '../support/list-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

test('creates a set that belongs to the caller', async () => {
  const customer = await createCustomer(server);

  const { body } = await customer.post('/measurement-sets', {
    label: ' Wedding  fit ',
    unit: 'in',
    values: { chest: 34.5 },
    customValues: [{ name: 'Thigh', value: 22 }],
  });

  expect(body).toEqual({
    id: expect.any(String),
    label: 'Wedding fit',
    unit: 'in',
    values: { chest: 34.5 },
    customValues: [{ name: 'Thigh', value: 22 }],
    ownerUserId: customer.id,
    clientId: null,
    updatedAt: '2040-01-10T12:00:00.000Z',
  });
});

test.each([
  ['no value', { values: {} }, 'values'],
  ['an unknown key', { values: { chest: 92, elbow: 30 } }, 'values'],
  ['a value below 1 cm', { values: { chest: 0.99 } }, 'values.chest'],
  ['a value above 300 cm', { values: { chest: 300.01 } }, 'values.chest'],
  ['an inch value above 300 cm', { unit: 'in', values: { chest: 119 } }, 'values.chest'],
  ['a custom value of 0', { customValues: [{ name: 'Wrist', value: 0 }] }, 'customValues.0.value'],
  ['a blank label', { label: ' ' }, 'label'],
])('refuses a set with %s', async (_description, fields, fieldName) => {
  const customer = await createCustomer(server);

  const { error } = await customer.post('/measurement-sets', {
    label: 'Me',
    unit: 'cm',
    values: { chest: 92 },
    ...fields,
  });

  expect(Object.keys(error.fields)).toEqual([fieldName]);
});

test('saves an implausible value that is within range', async () => {
  const customer = await createCustomer(server);

  const set = await createMeasurementSet(customer, { values: { chest: 92, hips: 39 } });

  expect(set.values).toEqual({ chest: 92, hips: 39 });
});

test('creates one set when a request is repeated with its idempotency key', async () => {
  const customer = await createCustomer(server);
  const fields = { label: 'Me', unit: 'cm', values: { chest: 92 } };
  const headers = { 'idempotency-key': randomUUID() };

  await customer.post('/measurement-sets', fields, headers);
  await customer.post('/measurement-sets', fields, headers);

  expect((await customer.get('/measurement-sets')).body.items).toHaveLength(1);
});

test('refuses the 51st set', async () => {
  const customer = await createCustomer(server);
  await createMany(50, () => createMeasurementSet(customer));

  const fields = { label: 'Me', unit: 'cm', values: { chest: 92 } };
  const { error } = await customer.post('/measurement-sets', fields);

  expect(error.code).toBe('limit_exceeded');
});

test("lists only the caller's sets, newest first", async () => {
  const customer = await createCustomer(server);
  await createMeasurementSet(customer, { label: 'First' });
  await createMeasurementSet(customer, { label: 'Second' });
  await createMeasurementSet(await createCustomer(server), { label: 'Another user' });

  const { body } = await customer.get('/measurement-sets');

  expect(body.items.map(({ label }) => label)).toEqual(['Second', 'First']);
});

test.each([
  ['get', undefined],
  ['patch', { label: 'Changed' }],
  ['delete', undefined],
])("answers not_found to %s on another user's set", async (method, body) => {
  const set = await createMeasurementSet(await createCustomer(server));
  const otherUser = await createCustomer(server);

  const { error } = await otherUser[method](`/measurement-sets/${set.id}`, body);

  expect(error.code).toBe('not_found');
});

test('keeps the values when only the label changes', async () => {
  const customer = await createCustomer(server);
  const set = await createMeasurementSet(customer, { values: { chest: 86.36 } });

  const { body } = await customer.patch(`/measurement-sets/${set.id}`, { label: 'Suit' });

  expect([body.label, body.values]).toEqual(['Suit', { chest: 86.36 }]);
});

test('replaces all values when values are sent', async () => {
  const customer = await createCustomer(server);
  const set = await createMeasurementSet(customer, { values: { chest: 92, waist: 74 } });

  const { body } = await customer.patch(`/measurement-sets/${set.id}`, { values: { hips: 99 } });

  expect(body.values).toEqual({ hips: 99 });
});

test('converts the stored values when the unit changes', async () => {
  const customer = await createCustomer(server);
  const customValues = [{ name: 'Wrist', value: 6.5 }];
  const set = await createMeasurementSet(customer, {
    unit: 'in',
    values: { waist: 30 },
    customValues,
  });

  const { body } = await customer.patch(`/measurement-sets/${set.id}`, { unit: 'cm' });

  expect(body).toMatchObject({
    unit: 'cm',
    values: { waist: 76.2 },
    customValues: [{ value: 16.5 }],
  });
});

test.each([
  ['exceeds the range in the stored unit', { values: { waist: 150 } }, 'values.waist'],
  ['removes every value', { values: {} }, 'values'],
])('refuses an update that %s', async (_description, changes, fieldName) => {
  const customer = await createCustomer(server);
  const set = await createMeasurementSet(customer, { unit: 'in', values: { waist: 30 } });

  const { error } = await customer.patch(`/measurement-sets/${set.id}`, changes);

  expect(Object.keys(error.fields)).toEqual([fieldName]);
});

test('deletes a set', async () => {
  const customer = await createCustomer(server);
  const set = await createMeasurementSet(customer);

  await customer.delete(`/measurement-sets/${set.id}`);

  expect((await customer.get('/measurement-sets')).body.items).toEqual([]);
});
