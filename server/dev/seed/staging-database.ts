import type { Database } from '../../src/persistence/database.ts';
import { applySchema } from '../../src/persistence/schema.ts';

/** The same collections in a sibling database, whose writes need not survive a crash. */
function openStagingDatabase({ db: targetDb, ...collections }: Database): Database {
  const db = targetDb.client.db(`${targetDb.databaseName}_seed`, {
    writeConcern: { w: 1, journal: false },
  });
  const entries = Object.entries(collections).map(([key, { collectionName }]) => [
    key,
    db.collection(collectionName),
  ]);
  return { db, ...Object.fromEntries(entries) };
}

/** `$out` replaces a collection atomically and keeps its indexes. */
async function copyCollection(source: Database, target: Database, name: string): Promise<void> {
  const collection = source.db.collection(name);
  if (!(await collection.findOne())) return;
  await collection.aggregate([{ $out: { db: target.db.databaseName, coll: name } }]).toArray();
}

/**
 * Runs `writeData` on an empty staging database, then copies the result to `target`. The users are
 * copied last, so an interrupted run leaves `target` without users and the next run starts again.
 */
export async function writeThroughStaging(
  target: Database,
  writeData: (staging: Database) => Promise<void>,
): Promise<void> {
  const staging = openStagingDatabase(target);
  await staging.db.dropDatabase();
  try {
    await applySchema(staging);
    await writeData(staging);

    const usersName = target.users.collectionName;
    const collections = await staging.db.listCollections({ name: { $ne: usersName } }).toArray();
    await Promise.all(collections.map(({ name }) => copyCollection(staging, target, name)));
    await copyCollection(staging, target, usersName);
  } finally {
    await staging.db.dropDatabase();
  }
}
