import { randomUUID } from 'node:crypto';

import { LOCAL_MONGODB_URL } from '../../dev/dev-settings.ts';

/** The server of `MONGODB_URL`, or the local one, with a new database name. */
export function createTestDatabaseUrl() {
  const serverUrl = process.env.MONGODB_URL ?? LOCAL_MONGODB_URL;
  const databaseName = `toile_test_${randomUUID().slice(0, 8)}`;
  return serverUrl.replace(/^(\S+?:\/\/[^/?]+)\/?[^?]*/, `$1/${databaseName}`);
}

/** Deletes the documents and keeps the indexes, which take far longer to create. */
export async function clearDatabase(database) {
  const collections = await database.db.listCollections().toArray();
  await Promise.all(
    collections
      .filter(({ options }) => !options.capped)
      .map(({ name }) => database.db.collection(name).deleteMany({})),
  );
}
