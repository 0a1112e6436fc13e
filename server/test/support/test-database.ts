import { randomUUID } from 'node:crypto';

import { createDatabaseUrl } from '../../dev/database-url.ts';
import { connectDatabase } from '../../src/persistence/database.ts';

export function createTestDatabaseName() {
  return `toile_test_${randomUUID().slice(0, 8)}`;
}

export function connectTestDatabase(databaseName = createTestDatabaseName(), options = {}) {
  return connectDatabase(createDatabaseUrl(databaseName), {
    // Only the fault tests crash mongod, so these writes need not wait for its journal.
    writeConcern: { w: 1, journal: false },
    ...options,
  });
}

/**
 * Deletes the documents and keeps the indexes, which take far longer to create. Keeps the events,
 * because deleting one would close the cursor of a server that is still listening.
 */
export async function clearDatabase({ db, events }) {
  const collections = await db
    .listCollections({ name: { $ne: events.collectionName } }, { nameOnly: true })
    .toArray();
  await db.client.bulkWrite(
    collections.map(({ name }) => ({
      name: 'deleteMany',
      namespace: `${db.databaseName}.${name}`,
      filter: {},
    })),
  );
}
