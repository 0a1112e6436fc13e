import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  createMarkedImage,
  createSolidImage,
  findBlackQuadrant,
  measureColourError,
  uploadAndDownload,
} from './test-images.ts';
import { createCustomer, postImage } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

function createNoiseImage() {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  return sharp({ create: { width: 200, height: 200, channels: 3, noise } });
}

test.each([
  [1, 80, 'top left'],
  [2, 80, 'top right'],
  [3, 80, 'bottom right'],
  [4, 80, 'bottom left'],
  [5, 40, 'top left'],
  [6, 40, 'top right'],
  [7, 40, 'bottom right'],
  [8, 40, 'bottom left'],
])('serves EXIF orientation %i upright', async (orientation, expectedWidth, expectedQuadrant) => {
  const photo = await (await createMarkedImage()).withMetadata({ orientation }).jpeg().toBuffer();

  const content = await uploadAndDownload(await createCustomer(server), photo);

  const { width } = await sharp(content).metadata();
  expect([width, await findBlackQuadrant(content)]).toEqual([expectedWidth, expectedQuadrant]);
});

test('removes GPS coordinates and all other metadata', async () => {
  const photo = await createSolidImage(40, 40)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();

  const content = await uploadAndDownload(await createCustomer(server), photo);

  const { exif, xmp, icc } = await sharp(content).metadata();
  expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
});

test.each([
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ['16-bit Display P3 PNG', (image) => image.toColourspace('rgb16').withIccProfile('p3').png()],
  ['WebP', (image) => image.webp()],
  ['GIF', (image) => image.gif()],
  ['AVIF', (image) => image.avif()],
])('serves a %s in its sRGB colour', async (_format, encodeImage) => {
  const photo = await encodeImage(createSolidImage(40, 40, 'rgb(200, 60, 40)')).toBuffer();

  const content = await uploadAndDownload(await createCustomer(server), photo);

  expect(await measureColourError(content, [200, 60, 40])).toBeLessThan(8);
});

test('serves a CMYK JPEG in the sRGB colour of its inks', async () => {
  const image = createSolidImage(40, 40, 'rgb(200, 60, 40)');
  const photo = await image.withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer();

  const content = await uploadAndDownload(await createCustomer(server), photo);

  // Separation into inks is lossy: the file's profile maps them to this colour.
  expect(await measureColourError(content, [197, 50, 39])).toBeLessThan(8);
});

test('serves a greyscale image in its shade', async () => {
  const photo = await createSolidImage(40, 40, '#808080').toColourspace('b-w').jpeg().toBuffer();

  const content = await uploadAndDownload(await createCustomer(server), photo);

  expect(await measureColourError(content, [128, 128, 128])).toBeLessThan(8);
});

test.each(['srgb', 'rgb16', 'b-w'])(
  'serves transparent %s pixels as white',
  async (colourspace) => {
    const photo = await createSolidImage(40, 40)
      .ensureAlpha(0)
      .toColourspace(colourspace)
      .png()
      .toBuffer();

    const content = await uploadAndDownload(await createCustomer(server), photo);

    expect(await measureColourError(content, [255, 255, 255])).toBeLessThan(8);
  },
);

test('serves the first frame of an animated GIF', async () => {
  const frames = await Promise.all(
    ['red', 'blue'].map((colour) => createSolidImage(40, 40, colour).png().toBuffer()),
  );
  const animation = await sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();

  const content = await uploadAndDownload(await createCustomer(server), animation);

  expect(await measureColourError(content, [255, 0, 0])).toBeLessThan(8);
});

test.each([
  [2000, '?width=240', 240],
  [2000, '?width=640', 640],
  [2000, '?width=1200', 1200],
  [2000, '', 1200],
  [300, '?width=640', 300],
])('serves an image of width %i with query %j at width %i', async (width, query, expectedWidth) => {
  const photo = await createSolidImage(width, 100).jpeg().toBuffer();

  const content = await uploadAndDownload(await createCustomer(server), photo, query);

  expect(await sharp(content).metadata()).toMatchObject({ format: 'webp', width: expectedWidth });
});

test.each([
  [2400, 1600, { width: 1200, height: 800 }],
  [1, 1, { width: 1, height: 1 }],
  [20_000, 2, { width: 1200, height: 1 }],
  [2, 20_000, { width: 1, height: 3600 }],
])('reports an upload of %i × %i as %j', async (width, height, expectedSize) => {
  const photo = await createSolidImage(width, height).png().toBuffer();

  const { body } = await postImage(await createCustomer(server), 'avatar', photo);

  expect(body).toMatchObject({
    ...expectedSize,
    thumbhash: expect.stringMatching(/^[\w+/=]{20,}$/),
  });
});

test.each([
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a TIFF', () => createSolidImage(40, 40).tiff().toBuffer()],
  ['a text file', () => 'This is not an image.'],
  ['an empty file', () => ''],
])('refuses %s', async (_description, createContent) => {
  const { error } = await postImage(await createCustomer(server), 'avatar', await createContent());

  expect(error.code).toBe('unsupported_image');
});

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('refuses a truncated %s file', async (format) => {
  const content = await createNoiseImage().toFormat(format).toBuffer();
  const truncatedContent = content.subarray(0, Math.floor(content.length / 2));

  const { error } = await postImage(await createCustomer(server), 'avatar', truncatedContent);

  expect(error.code).toBe('unsupported_image');
});

test.each([
  ['20 MiB', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
  ['64 megapixels', () => createSolidImage(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer()],
])('refuses a file above %s', async (_limit, createContent) => {
  const { error } = await postImage(await createCustomer(server), 'avatar', await createContent());

  expect(error.code).toBe('payload_too_large');
});
