import { deleteFiles } from './upload-service.ts';
import type { Context } from '../../context.ts';

const BATCH_SIZE = 100;

export async function deleteUploads(context: Context, urls: string[]): Promise<void> {
  // Files first: after a crash, the documents still name the files that remain.
  await Promise.all(urls.map((url) => deleteFiles(context, url)));
  await context.database.uploads.deleteMany({ _id: { $in: urls } });
}

async function findOrderedImageUrls(context: Context, storeId: string): Promise<string[]> {
  const { checkouts, orders } = context.database;
  const urlLists = await Promise.all([
    checkouts.distinct('product.image.url', { storeId }),
    orders.distinct('product.image.url', { storeId }),
  ]);
  return urlLists.flat();
}

/** Keeps the product images that the orders and checkouts of `storeId` show. */
export async function eraseUploads(
  context: Context,
  ownerId: string,
  storeId: string | null,
): Promise<void> {
  const { uploads } = context.database;
  const retainedUrls = storeId === null ? [] : await findOrderedImageUrls(context, storeId);
  const urls = await uploads.distinct('_id', { ownerId, _id: { $nin: retainedUrls } });
  for (let startIndex = 0; startIndex < urls.length; startIndex += BATCH_SIZE) {
    await deleteUploads(context, urls.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
