import { randomUUID } from 'node:crypto';

import { createDatabaseUrl } from '../../dev/database-url.ts';

export function createTestDatabaseUrl() {
  return createDatabaseUrl(`toile_test_${randomUUID().slice(0, 8)}`);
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
