import { IMAGE_WIDTHS, type ImageWidth, LIMITS } from '@toile/contract';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { ApiError } from '../../api-error.ts';

// Allow decoders by name: by default sharp also reads SVG, TIFF and other formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif', 'Uhdr'].map(
    (format) => `VipsForeignLoad${format}Buffer`,
  ),
});
// Each upload is decoded once, so the operation cache would only retain memory.
sharp.cache(false);

const MAX_WIDTH = Math.max(...IMAGE_WIDTHS);
const MAX_HEIGHT = 3 * MAX_WIDTH;
const THUMBHASH_INPUT_SIZE = 48;
const WEBP_OPTIONS = { quality: 76, effort: 2 };

export interface EncodedImage {
  width: number;
  height: number;
  thumbhash: string;
  files: { width: ImageWidth; content: Buffer }[];
}

/** Decodes to upright 8-bit sRGB pixels. Raw pixels carry no metadata into the encoded files. */
async function decodeImage(
  input: Buffer,
): Promise<{ pixels: Sharp; width: number; height: number }> {
  const source = sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const metadata = await source.metadata();
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > LIMITS.uploadPixelCount) {
    const message = `file has ${pixelCount} pixels; the limit is ${LIMITS.uploadPixelCount}`;
    throw new ApiError('payload_too_large', message);
  }

  const { data, info } = await source
    .resize(MAX_WIDTH, MAX_HEIGHT, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { pixels: sharp(data, { raw: { width, height, channels } }), width, height };
}

async function createThumbhash(pixels: Sharp): Promise<string> {
  const { data, info } = await pixels
    .clone()
    .resize(THUMBHASH_INPUT_SIZE, THUMBHASH_INPUT_SIZE, { fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

function encodeWebp(pixels: Sharp, width: number): Promise<Buffer> {
  return pixels.clone().resize({ width }).webp(WEBP_OPTIONS).toBuffer();
}

/** An image is never enlarged, so the files from `imageWidth` up share one encoding. */
function encodeFiles(pixels: Sharp, imageWidth: number): Promise<EncodedImage['files']> {
  const fullSizeEncoding = encodeWebp(pixels, imageWidth);
  return Promise.all(
    IMAGE_WIDTHS.map(async (width) => ({
      width,
      content: await (width < imageWidth ? encodeWebp(pixels, width) : fullSizeEncoding),
    })),
  );
}

/** Converts an upload into one WebP file for each of `IMAGE_WIDTHS`. */
export async function encodeImage(input: Buffer): Promise<EncodedImage> {
  const { pixels, width, height } = await decodeImage(input).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    throw new ApiError('unsupported_image', 'file is not a complete JPEG, PNG, WebP, AVIF or GIF');
  });

  const [thumbhash, files] = await Promise.all([
    createThumbhash(pixels),
    encodeFiles(pixels, width),
  ]);
  return { width, height, thumbhash, files };
}
