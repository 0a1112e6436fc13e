import { describe, expect, test } from 'vitest';

import { createCustomer, createDesigner, requireSuccess, signIn } from '../support/factories.ts';
import { listItems } from '../support/list-helpers.ts';
import { getOrder } from '../support/order-helpers.ts';
import { listStoredImageUrls, readAllDocuments } from '../support/stored-data.ts';
import { clearDatabase } from '../support/test-database.ts';
import { setUpTestServer } from '../support/test-server.ts';
import { advanceTimeAndRunJobs } from '../support/time-helpers.ts';
import {
  CLIENT_DETAILS,
  CUSTOMER_DETAILS,
  DESIGNER_DETAILS,
  createTradingHistory,
  findDetails,
  listDetails,
} from '../support/trading-history.ts';

const server = setUpTestServer();

const snapshotsByRole = new Map();

async function createDeletionSnapshot(role) {
  const history = await createTradingHistory(server);
  await requireSuccess(history[role].delete('/me'));
  const documentsByCollection = await readAllDocuments(server);
  await clearDatabase(server.database);
  return { history, documentsByCollection };
}

/** The history takes about 70 requests, so it is built once for each role and then restored. */
async function prepareDeletedAccount(role) {
  if (!snapshotsByRole.has(role)) snapshotsByRole.set(role, await createDeletionSnapshot(role));
  const { history, documentsByCollection } = snapshotsByRole.get(role);
  await Promise.all(
    Object.entries(documentsByCollection)
      .filter(([, documents]) => documents.length > 0)
      .map(([name, documents]) => server.database.db.collection(name).insertMany(documents)),
  );
  return history;
}

test.each([
  ['customer', listDetails([CUSTOMER_DETAILS, CLIENT_DETAILS])],
  ['designer', listDetails([DESIGNER_DETAILS, CLIENT_DETAILS])],
])('no collection keeps a detail of a deleted %s', async (role, details) => {
  const history = await createTradingHistory(server);
  expect(findDetails(await readAllDocuments(server), details)).toEqual(details);

  await requireSuccess(history[role].delete('/me'));

  expect(findDetails(await readAllDocuments(server), details)).toEqual([]);
});

test('deletion revokes every session and closes its sockets', async () => {
  const customer = await createCustomer(server);
  const otherDevice = await signIn(server, customer.email);

  expect((await customer.delete('/me')).status).toBe(204);

  expect((await otherDevice.get('/me')).status).toBe(401);
  expect(server.notifier.disconnectedSessionIds).toHaveLength(2);
});

test('the email address of a deleted account signs up as a new account', async () => {
  const customer = await createCustomer(server);
  await requireSuccess(customer.delete('/me'));

  expect((await signIn(server, customer.email)).id).not.toBe(customer.id);
});

describe("after a customer's deletion", () => {
  test('none of their image files remains', async () => {
    const { customer } = await prepareDeletedAccount('customer');

    expect(await listStoredImageUrls(server, [customer.id])).toEqual([]);
  });

  test('only the records that the designer needs refer to them once the erasure is repeated', async () => {
    const { customer } = await prepareDeletedAccount('customer');
    await advanceTimeAndRunJobs(server, 10 * 60 * 1000);

    const collectionNames = Object.entries(await readAllDocuments(server))
      .filter(([, documents]) => findDetails(documents, [customer.id]).length > 0)
      .map(([name]) => name);

    expect(collectionNames.toSorted()).toEqual([
      'channels',
      'checkouts',
      'clients',
      'messages',
      'orders',
      'tickets',
      'uploads',
    ]);
  });

  test('the designer opens the order with its amount', async () => {
    const { designer, order } = await prepareDeletedAccount('customer');

    expect(await getOrder(designer, order)).toMatchObject({
      customer: { displayName: 'Deleted account', avatarUrl: null },
      amountMinor: 10_000,
      address: '',
      problemReports: [{ kind: 'fit', text: '', images: [] }],
    });
  });

  test('the designer opens the linked client', async () => {
    const { designer, linkedClient } = await prepareDeletedAccount('customer');

    const { body } = await designer.get(`/clients/${linkedClient.id}`);

    expect(body).toMatchObject({ name: 'Deleted account', orderCount: 1, lastMeasuredAt: null });
  });

  test('their messages keep their position without content', async () => {
    const { designer, channel } = await prepareDeletedAccount('customer');

    expect(await listItems(designer, `/channels/${channel.id}/messages`)).toMatchObject([
      { sequenceNumber: 1, isErased: true, text: '', image: null },
      { sequenceNumber: 2, isErased: false, text: 'My number is unlisted' },
    ]);
  });

  test("the store's rating no longer counts their review", async () => {
    const { designer } = await prepareDeletedAccount('customer');

    expect((await designer.get(`/stores/${designer.storeId}`)).body.ratingCount).toBe(0);
  });
});

describe("after a designer's deletion", () => {
  test('only the image file that an order shows remains', async () => {
    const { designer, order } = await prepareDeletedAccount('designer');

    const urls = await listStoredImageUrls(server, [designer.id, designer.storeId]);

    expect(urls).toEqual([order.product.image.url]);
  });

  test('the customer opens the order with their own details', async () => {
    const { customer, order } = await prepareDeletedAccount('designer');

    expect(await getOrder(customer, order)).toMatchObject({
      store: { name: 'Closed store', bannerUrl: null },
      hasDeletedParty: true,
      product: { name: 'Emerald wrap gown' },
      address: '14 Larkspur Mews',
    });
  });

  test('the order invites no review', async () => {
    const { customer, order } = await prepareDeletedAccount('designer');

    expect((await getOrder(customer, order)).isReviewInvited).toBe(false);
  });

  test('the customer opens the channel and cannot send', async () => {
    const { customer, channel } = await prepareDeletedAccount('designer');

    const { body } = await customer.get(`/channels/${channel.id}`);

    expect(body).toMatchObject({ canSend: false, unreadCount: 0, lastMessage: { isErased: true } });
  });

  test.each(['/feed', '/products', '/saved-items?kind=post', '/me/reviews'])(
    '%s lists nothing of the store',
    async (url) => {
      const { customer } = await prepareDeletedAccount('designer');

      expect(await listItems(customer, url)).toEqual([]);
    },
  );

  test('the store is not found', async () => {
    const { customer, designer } = await prepareDeletedAccount('designer');

    expect((await customer.get(`/stores/${designer.storeId}`)).status).toBe(404);
  });

  test("another store can take the store's name", async () => {
    await prepareDeletedAccount('designer');

    const designer = await createDesigner(server, { name: 'Maison Quillon' });

    expect(designer.storeName).toBe('Maison Quillon');
  });
});
