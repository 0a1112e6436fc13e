// Seeding takes seconds, so these read-only tests share one seeded database.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CATEGORIES, ORDER_STATUSES, addDays, findMeasurementWarnings } from '@toile/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { buildDevServer } from '../../dev/build-dev-server.ts';
import { createDevContext } from '../../dev/dev-context.ts';
import { FakeClock } from '../../dev/fake-clock.ts';
import { seedDatabase } from '../../dev/seed/seed-database.ts';
import { applySchema } from '../../src/persistence/schema.ts';
import { connectToApi } from '../support/api-client.ts';
import { requireSuccess, signIn } from '../support/factories.ts';
import { listAllItems } from '../support/list-helpers.ts';
import { connectTestDatabase } from '../support/test-database.ts';

let database, mediaDirectory, fastify, customer, designer;

/** Seeding from these takes a fraction of the time that encoding the full-size artwork does. */
async function writeSmallPhotos(directory) {
  for (const prefix of [...CATEGORIES, 'banner']) {
    const photo = sharp({ create: { width: 10, height: 10, channels: 3, background: 'navy' } });
    await photo.toFile(path.join(directory, `${prefix}-01.jpg`));
  }
}

beforeAll(async () => {
  database = await connectTestDatabase();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'toile-media-'));
  await applySchema(database);
  await writeSmallPhotos(mediaDirectory);
  await seedDatabase({ database, mediaDirectory, photoDirectory: mediaDirectory });
  fastify = await buildDevServer(
    createDevContext({ database, mediaDirectory, clock: new FakeClock() }),
  );
  const server = connectToApi(await fastify.listen({ host: '127.0.0.1', port: 0 }));
  customer = await signIn(server, 'customer@example.com');
  designer = await signIn(server, 'designer@example.com');
}, 120_000);

afterAll(async () => {
  await fastify.close();
  await database.db.dropDatabase();
  await database.db.client.close();
  await rm(mediaDirectory, { recursive: true });
});

async function listDistinctValues(user, url, fieldName) {
  return new Set((await listAllItems(user, url)).map((item) => item[fieldName]));
}

test('lists 30 products', async () => {
  expect(await listAllItems(customer, '/products')).toHaveLength(30);
});

test.each(['/products', '/feed'])('has every category in %s', async (url) => {
  expect(await listDistinctValues(customer, url, 'category')).toEqual(new Set(CATEGORIES));
});

test('starts a feed of two pages with the garnet slip dress', async () => {
  const posts = await listAllItems(customer, '/feed');

  expect(posts).toHaveLength(26);
  expect(posts[0].products.map(({ name }) => name)).toEqual([
    'Garnet slip dress',
    'Gold slip dress',
  ]);
});

test('serves the seeded images', async () => {
  const [post] = await listAllItems(customer, '/feed');

  expect((await customer.get(post.images[0].url)).status).toBe(200);
});

test('keeps the unique indexes of the database', async () => {
  const response = await customer.post('/stores', {
    name: 'maison verte',
    bio: '',
    categories: [],
    currency: 'USD',
  });

  expect(response.error.code).toBe('duplicate_store_name');
});

test("fills the customer's account", async () => {
  expect(await requireSuccess(customer.get('/me/summary'))).toEqual({
    measurementSetCount: 2,
    savedPostCount: 4,
    savedProductCount: 5,
    reviewCount: 1,
    isWishlistPublic: true,
  });
});

test('gives the customer an order in every status', async () => {
  expect(await listDistinctValues(customer, '/orders', 'status')).toEqual(new Set(ORDER_STATUSES));
});

test('gives the designer an order in every status', async () => {
  expect(await listDistinctValues(designer, '/orders?role=designer', 'status')).toEqual(
    new Set(ORDER_STATUSES),
  );
});

test('gives the customer a ticket in every status', async () => {
  expect(await listDistinctValues(customer, '/tickets', 'status')).toEqual(
    new Set(['open', 'answered', 'closed']),
  );
});

test('leaves one ticket reply unseen', async () => {
  expect((await requireSuccess(customer.get('/badges'))).customer.unseenReplyCount).toBe(1);
});

test('gives the customer an answered fit report that is still open', async () => {
  const orders = await listAllItems(customer, '/orders');

  expect(orders.flatMap((order) => order.problemReports)).toMatchObject([
    { kind: 'fit', status: 'open', response: { text: expect.any(String) } },
  ]);
});

test('invites the customer to review one order', async () => {
  const orders = await listAllItems(customer, '/orders');

  expect(orders.filter((order) => order.isReviewInvited)).toMatchObject([
    { store: { name: 'Anand Looms' } },
  ]);
});

test('gives the customer a declined checkout', async () => {
  expect(await listAllItems(customer, '/checkouts')).toMatchObject([{ status: 'declined' }]);
});

test('leaves unread messages for both accounts', async () => {
  expect(await listDistinctValues(customer, '/channels', 'unreadCount')).toEqual(new Set([0, 2]));
  expect(await listDistinctValues(designer, '/channels', 'unreadCount')).toEqual(new Set([0, 1]));
});

test("warns of the waist on the designer's paid order", async () => {
  const [order] = await listAllItems(designer, '/orders?role=designer&status=paid');

  expect(findMeasurementWarnings(order.measurementSnapshot)).toMatchObject([{ key: 'waist' }]);
});

test('leaves no withdrawal pending', async () => {
  expect(await listDistinctValues(designer, '/withdrawals', 'status')).toEqual(
    new Set(['paid', 'rejected']),
  );
});

test('leaves no order paid for more than a day', async () => {
  const filter = { status: 'paid', createdAt: { $lt: addDays(new Date(), -1) } };

  expect(await database.orders.countDocuments(filter)).toBe(0);
});

test('gives the designer one hidden post', async () => {
  const posts = await listAllItems(designer, '/me/posts');

  expect(posts.filter((post) => post.productIds.length === 0)).toHaveLength(1);
});
