import { readdir } from 'node:fs/promises';

/** Every document of the test server's database, by collection name. */
export async function readAllDocuments({ database: { db } }) {
  const collections = await db.listCollections().toArray();
  const entries = await Promise.all(
    collections.map(async ({ name }) => [name, await db.collection(name).find().toArray()]),
  );
  return Object.fromEntries(entries);
}

/** The sorted, distinct URLs of the images in the media directory whose path has one of `ownerIds`. */
export async function listStoredImageUrls({ mediaDirectory }, ownerIds) {
  const filePaths = await readdir(mediaDirectory, { recursive: true });
  const urls = filePaths
    .filter(
      (filePath) => filePath.endsWith('.webp') && ownerIds.some((id) => filePath.includes(id)),
    )
    .map((filePath) => `/media/${filePath.replace(/-\d+\.webp$/, '.webp')}`);
  return [...new Set(urls)].toSorted();
}
