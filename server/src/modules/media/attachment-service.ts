import { type Image, isPrivateMediaUrl } from '@toile/contract';

import { createFieldError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { indexById } from '../../persistence/ids.ts';

async function resolveOwnImages(
  context: Context,
  ownerId: string,
  fieldName: string,
  urls: string[],
): Promise<Image[]> {
  const uploads = await context.database.uploads.find({ _id: { $in: urls }, ownerId }).toArray();
  const uploadsByUrl = indexById(uploads);
  return urls.map((url) => {
    const upload = uploadsByUrl.get(url);
    if (!upload) throw createFieldError(fieldName, `${url} is not an upload of the caller`);
    return upload.image;
  });
}

/** The images for a public field, in the order of `urls`. Each must be the owner's public upload. */
export async function resolvePublicImages(
  context: Context,
  ownerId: string,
  fieldName: string,
  urls: string[],
): Promise<Image[]> {
  const privateUrl = urls.find(isPrivateMediaUrl);
  if (privateUrl) throw createFieldError(fieldName, `${privateUrl} is a private upload`);
  return resolveOwnImages(context, ownerId, fieldName, urls);
}

/** The images for a message or an order, after granting `readerUserId` access to them. */
export async function shareImages(
  context: Context,
  { ownerId, readerUserId }: { ownerId: string; readerUserId: string },
  fieldName: string,
  urls: string[],
): Promise<Image[]> {
  if (urls.length === 0) return [];
  const images = await resolveOwnImages(context, ownerId, fieldName, urls);
  await context.database.uploads.updateMany(
    { _id: { $in: urls } },
    { $addToSet: { readerUserIds: readerUserId } },
  );
  return images;
}
