import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { seedDatabase } from '../../dev/seed/seed-database.ts';
import { ARTWORK_DIRECTORY, readSeedImage } from '../../dev/seed/seed-images.ts';
import { createCustomer } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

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

async function createDirectoryWithSuitPhoto() {
  const photoDirectory = await createPhotoDirectory();
  const photo = sharp({ create: { width: 100, height: 50, channels: 3, background: 'navy' } });
  await photo.toFile(path.join(photoDirectory, 'suits-01.jpg'));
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

test.each([
  ['suits-navy-pinstripe', 100],
  ['suits-navy-pinstripe-detail', 60],
  ['dresses-black-slip', 1200],
])(
  'with one photograph of suits, the image of %s is %i pixels wide',
  async (artworkName, expectedWidth) => {
    const photoDirectory = await createDirectoryWithSuitPhoto();

    const content = await readSeedImage(photoDirectory, artworkName);

    expect((await sharp(content).metadata()).width).toBe(expectedWidth);
  },
);

test('every artwork file decodes', async () => {
  const fileNames = await readdir(ARTWORK_DIRECTORY);

  const decodings = fileNames.map(async (fileName) => {
    const content = await readSeedImage(undefined, path.parse(fileName).name);
    return sharp(content, { failOn: 'error' }).resize(8).raw().toBuffer();
  });

  await expect(Promise.all(decodings)).resolves.not.toHaveLength(0);
});

test('refuses an unknown artwork name although a photograph could replace it', async () => {
  const photoDirectory = await createDirectoryWithSuitPhoto();

  await expect(readSeedImage(photoDirectory, 'suits-unknown')).rejects.toThrow('ENOENT');
});
