import { connectTestDatabase, createTestDatabaseName } from './test-database.ts';

/**
 * Vitest's global setup. Fails the run once, with the address, if MongoDB is unreachable, and
 * returns a teardown that drops the databases of the run's workers.
 */
export default async function setUpTestRun({ provide }) {
  const databaseNamePrefix = createTestDatabaseName();
  const { client } = (await connectTestDatabase(databaseNamePrefix)).db;
  provide('databaseNamePrefix', databaseNamePrefix);

  return async function tearDownTestRun() {
    const filter = { name: { $regex: `^${databaseNamePrefix}_` } };
    const { databases } = await client.db().admin().listDatabases({ filter, nameOnly: true });
    await Promise.all(databases.map(({ name }) => client.db(name).dropDatabase()));
    await client.close();
  };
}
