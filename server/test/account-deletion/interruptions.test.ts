import { describe, expect, test } from 'vitest';

import {
  createCustomer,
  createMeasurementSet,
  postOrder,
  requireSuccess,
  uploadImage,
} from '../support/factories.ts';
import { failNextCall, pauseNextCall } from '../support/fault-injection.ts';
import { prepareCheckout } from '../support/order-helpers.ts';
import { listStoredImageUrls, readAllDocuments } from '../support/stored-data.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { advanceTimeAndRunJobs } from '../support/time-helpers.ts';
import {
  CUSTOMER_DETAILS,
  createTradingHistory,
  findDetails,
  listDetails,
} from '../support/trading-history.ts';

const server = setUpTestServer();

describe.each(['customer', 'designer'])('a checkout that races the deletion of its %s', (role) => {
  test('refuses the deletion if it was inserted first', async () => {
    const parties = await prepareCheckout(server);
    const pause = pauseNextCall(server.paymentProvider, 'createPayment');
    const checkoutPromise = postOrder(parties.customer, parties.orderFields);
    await pause.startedPromise;

    const { error } = await parties[role].delete('/me');
    pause.resume();

    expect(error.code).toBe('account_deletion_blocked');
    expect((await checkoutPromise).body.status).toBe('approved');
  });

  test('charges nothing and keeps no address if it was inserted last', async () => {
    const parties = await prepareCheckout(server);
    const pause = pauseNextCall(server.database.checkouts, 'insertOne');
    const checkoutPromise = postOrder(parties.customer, parties.orderFields);
    await pause.startedPromise;

    await requireSuccess(parties[role].delete('/me'));
    pause.resume();

    expect((await checkoutPromise).status).toBe(404);
    expect(await server.paymentProvider.listPayments()).toEqual([]);
    expect(findDetails(await readAllDocuments(server), ['Alder Street'])).toEqual([]);
  });

  test('charges nothing if it was inserted between the check and the erasure', async () => {
    const parties = await prepareCheckout(server);
    const pause = pauseNextCall(server.database.users, 'updateOne');
    const deletionPromise = parties[role].delete('/me');
    await pause.startedPromise;

    await postOrder(parties.customer, parties.orderFields);
    pause.resume();

    expect((await deletionPromise).status).toBe(204);
    expect(await server.paymentProvider.listPayments()).toEqual([]);
  });
});

test('a job finishes a deletion that failed during the erasure', async () => {
  const { customer } = await createTradingHistory(server);
  failNextCall(server.database.messages, 'updateMany');
  expect((await customer.delete('/me')).status).toBe(500);

  await advanceTimeAndRunJobs(server, 30_000);

  expect(findDetails(await readAllDocuments(server), listDetails(CUSTOMER_DETAILS))).toEqual([]);
});

test.each([
  ['measurementSets', createMeasurementSet],
  ['uploads', (customer) => uploadImage(customer, 'chat')],
])(
  'a job erases what a request inserted into %s after the erasure',
  async (name, createDocument) => {
    const customer = await createCustomer(server);
    const pause = pauseNextCall(server.database[name], 'insertOne');
    const documentPromise = createDocument(customer);
    await pause.startedPromise;
    await requireSuccess(customer.delete('/me'));
    pause.resume();
    await documentPromise;

    await advanceTimeAndRunJobs(server, 10 * 60 * 1000);

    expect(findDetails(await readAllDocuments(server), [customer.id])).toEqual([]);
    expect(await listStoredImageUrls(server, [customer.id])).toEqual([]);
  },
);

test('the repeated erasure keeps the data of a new account with the same email', async () => {
  const customer = await createCustomer(server);
  await requireSuccess(customer.delete('/me'));
  const newCustomer = await createCustomer(server, { email: customer.email });
  const set = await createMeasurementSet(newCustomer);

  await advanceTimeAndRunJobs(server, 10 * 60 * 1000);

  expect((await newCustomer.get(`/measurement-sets/${set.id}`)).status).toBe(200);
});

test('a session that survived an interrupted erasure is refused', async () => {
  const customer = await createCustomer(server);
  failNextCall(server.database.sessions, 'deleteMany');
  await customer.delete('/me');

  expect((await customer.get('/me')).status).toBe(401);
});

test('a job restores an account whose deletion failed during the check', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  failNextCall(server.database.stores, 'findOne');
  expect((await customer.delete('/me')).status).toBe(500);

  await advanceTimeAndRunJobs(server, 30_000);

  expect((await postOrder(customer, orderFields)).body.status).toBe('approved');
});

test('two concurrent deletions both succeed', async () => {
  const customer = await createCustomer(server);
  const pause = pauseNextCall(server.database.users, 'updateOne');
  const firstPromise = customer.delete('/me');
  await pause.startedPromise;

  const secondResponse = await customer.delete('/me');
  pause.resume();

  expect([(await firstPromise).status, secondResponse.status]).toEqual([204, 204]);
});
