import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { IMAGE_WIDTHS, type Image, LIMITS, type UploadPurpose } from '@toile/contract';

import { createConcurrencyLimiter } from './concurrency-limiter.ts';
import { type EncodedImage, encodeImage } from './image-encoder.ts';
import { createMediaUrl, getMediaFilePath } from './media-url.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import type { UserDocument } from '../users/user-collection.ts';

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];
/** A progressive JPEG is decoded whole, so the peak memory grows with each concurrent encoding. */
const MAX_CONCURRENT_ENCODING_COUNT = 2;

const runEncoding = createConcurrencyLimiter(MAX_CONCURRENT_ENCODING_COUNT);

async function assertWithinQuota(context: Context, ownerId: string): Promise<void> {
  const [usage] = await context.database.uploads
    .aggregate<{ byteCount: number }>(
      [{ $match: { ownerId } }, { $group: { _id: null, byteCount: { $sum: '$byteCount' } } }],
      GROUP_OPTIONS,
    )
    .toArray();
  if (usage && usage.byteCount >= LIMITS.uploadQuotaBytes) {
    const message = `Uploads use ${usage.byteCount} bytes; the quota is ${LIMITS.uploadQuotaBytes}`;
    throw new ApiError('limit_exceeded', message);
  }
}

export async function deleteFiles(context: Context, url: string): Promise<void> {
  for (const width of IMAGE_WIDTHS) {
    const filePath = path.join(context.settings.mediaDirectory, getMediaFilePath(url, width));
    await rm(filePath, { force: true });
  }
}

async function writeFiles(
  context: Context,
  url: string,
  files: EncodedImage['files'],
): Promise<void> {
  try {
    for (const { width, content } of files) {
      const filePath = path.join(context.settings.mediaDirectory, getMediaFilePath(url, width));
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    }
  } catch (error) {
    await deleteFiles(context, url);
    if (!STORAGE_FULL_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    context.logger.error({ err: error }, 'The media directory is full');
    throw new ApiError('storage_full', 'The media directory has no free space');
  }
}

export async function storeUpload(
  context: Context,
  user: UserDocument,
  purpose: UploadPurpose,
  content: Buffer,
): Promise<Image> {
  await assertWithinQuota(context, user._id);
  const { files, ...properties } = await runEncoding(() => encodeImage(content));
  const image = { url: createMediaUrl(user, purpose), ...properties };

  await writeFiles(context, image.url, files);
  await context.database.uploads.insertOne({
    _id: image.url,
    ownerId: user._id,
    purpose,
    image,
    byteCount: files.reduce((sum, file) => sum + file.content.length, 0),
    readerUserIds: [user._id],
    createdAt: context.clock.getTime(),
  });
  return image;
}

export async function canReadPrivateUpload(
  context: Context,
  userId: string,
  url: string,
): Promise<boolean> {
  return (await context.database.uploads.findOne({ _id: url, readerUserIds: userId })) !== null;
}
