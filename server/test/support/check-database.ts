import { createTestDatabaseUrl } from './test-database.ts';
import { connectDatabase } from '../../src/persistence/database.ts';

/** Vitest's global setup: fails the run once, with the address, if MongoDB is unreachable. */
export default async function checkDatabase() {
  const database = await connectDatabase(createTestDatabaseUrl());
  await database.db.client.close();
}
