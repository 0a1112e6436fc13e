import { expect, onTestFinished, test } from 'vitest';

import { applySchema } from '../../src/persistence/schema.ts';
import { connectTestDatabase } from '../support/test-database.ts';

async function connectToEmptyDatabase() {
  const database = await connectTestDatabase();
  onTestFinished(async () => {
    await database.db.dropDatabase();
    await database.db.client.close();
  });
  return database;
}

test('records one version when several servers start together', async () => {
  const database = await connectToEmptyDatabase();

  await Promise.all([1, 2, 3, 4].map(() => applySchema(database)));

  expect(await database.schemaVersions.find().toArray()).toEqual([{ _id: 'current', version: 1 }]);
});

test('refuses a newer database', async () => {
  const database = await connectToEmptyDatabase();
  await database.schemaVersions.insertOne({ _id: 'current', version: 99 });

  await expect(applySchema(database)).rejects.toThrow('The database has schema version 99');
});
