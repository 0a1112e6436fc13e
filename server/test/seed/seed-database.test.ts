import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { seedDatabase } from '../../dev/seed/seed-database.ts';
import { createCustomer } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

vi.setConfig({ testTimeout: 120_000 });

const server = setUpTestServer();

function runSeed(photoDirectory) {
  return seedDatabase({
    database: server.database,
    mediaDirectory: server.mediaDirectory,
    photoDirectory,
  });
}

async function createPhotoDirectory() {
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'toile-photos-'));
  onTestFinished(() => rm(photoDirectory, { recursive: true }));
  return photoDirectory;
}

test('leaves a database that has a user unchanged', async () => {
  await createCustomer(server);

  await runSeed();

  expect(await server.database.stores.countDocuments()).toBe(0);
});

test('writes nothing to the database when it fails partway', async () => {
  const missingDirectory = path.join(await createPhotoDirectory(), 'missing');

  await expect(runSeed(missingDirectory)).rejects.toThrow('ENOENT');

  expect(await server.database.users.countDocuments()).toBe(0);
});

test('uses photographs for the categories that have them', async () => {
  const photoDirectory = await createPhotoDirectory();
  const photo = sharp({ create: { width: 100, height: 50, channels: 3, background: 'navy' } });
  await photo.toFile(path.join(photoDirectory, 'suits-01.jpg'));

  await runSeed(photoDirectory);

  const { products } = server.database;
  expect(await products.distinct('images.0.width', { category: 'suits' })).toEqual([100]);
  expect(await products.distinct('images.0.width', { category: 'skirts' })).toEqual([1200]);
});
