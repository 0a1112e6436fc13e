import { access, readFile, readdir } from 'node:fs/promises';
import path from 'node:path';

import type { UploadPurpose } from '@toile/contract';
import sharp from 'sharp';

import type { SeedContext } from './seed-context.ts';
import { storeUpload } from '../../src/modules/media/upload-service.ts';
import type { UserDocument } from '../../src/modules/users/user-collection.ts';

export const ARTWORK_DIRECTORY = path.join(import.meta.dirname, 'artwork');
export const DETAIL_SUFFIX = '-detail';

async function listFileNames(directory: string, pattern: RegExp): Promise<string[]> {
  return (await readdir(directory)).filter((fileName) => pattern.test(fileName)).sort();
}

/** Pairs the artwork and the photographs of one prefix, such as `suits`, in file name order. */
async function findPhotoPath(directory: string, artworkName: string): Promise<string | undefined> {
  const [prefix] = artworkName.split('-');
  const coverPattern = new RegExp(`^${prefix}-.*(?<!${DETAIL_SUFFIX})\\.webp$`);
  const coverNames = await listFileNames(ARTWORK_DIRECTORY, coverPattern);
  const coverIndex = coverNames.indexOf(`${artworkName.replace(DETAIL_SUFFIX, '')}.webp`);
  const photoNames = await listFileNames(directory, new RegExp(`^${prefix}-.*\\.jpg$`));
  const photoName = photoNames[coverIndex % photoNames.length];
  return photoName && path.join(directory, photoName);
}

async function cropCentre(content: Buffer): Promise<Buffer> {
  const image = sharp(content, { autoOrient: true });
  const { autoOrient: size } = await image.metadata();
  const left = Math.floor(size.width / 5);
  const top = Math.floor(size.height / 5);
  return image.extract({ left, top, width: 3 * left, height: 3 * top }).toBuffer();
}

/** A category that has no photograph in `photoDirectory` keeps its artwork. */
export async function readSeedImage(
  photoDirectory: string | undefined,
  artworkName: string,
): Promise<Buffer> {
  const artworkPath = path.join(ARTWORK_DIRECTORY, `${artworkName}.webp`);
  // An unknown artworkName is an error in the seed data, also when a photograph replaces it.
  await access(artworkPath);
  const photoPath = photoDirectory && (await findPhotoPath(photoDirectory, artworkName));
  if (!photoPath) return readFile(artworkPath);
  const content = await readFile(photoPath);
  return artworkName.endsWith(DETAIL_SUFFIX) ? cropCentre(content) : content;
}

/** Resolves to the URL of the upload. */
export async function uploadArtwork(
  context: SeedContext,
  user: UserDocument,
  purpose: UploadPurpose,
  artworkName: string,
): Promise<string> {
  const content = await readSeedImage(context.photoDirectory, artworkName);
  const image = await storeUpload(context, user, purpose, content);
  return image.url;
}
