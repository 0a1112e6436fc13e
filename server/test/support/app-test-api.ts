// The real API for the app's tests, plus `/test` routes that control it. Jest forks this file.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { clearDatabase, connectTestDatabase } from './test-database.ts';
import { buildDevServer } from '../../dev/build-dev-server.ts';
import { createDevContext } from '../../dev/dev-context.ts';
import { JOBS } from '../../src/jobs/jobs.ts';
import { applySchema } from '../../src/persistence/schema.ts';
import { exitWithError } from '../../src/run-server.ts';

const database = await connectTestDatabase().catch(exitWithError);
await applySchema(database);
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'toile-media-'));

let clockOffsetMs = 0;
const clock = { getTime: () => new Date(Date.now() + clockOffsetMs) };
const context = createDevContext({ database, clock, mediaDirectory });
context.logger.level = process.env.LOG_LEVEL ?? 'silent';
const server = await buildDevServer(context);
// Compiling on a cold cache can block a Jest worker past the timeout, and it would then reuse a
// connection that this server has closed.
server.server.keepAliveTimeout = 0;

const commands = {
  async reset() {
    clockOffsetMs = 0;
    context.mailSender.isAvailable = true;
    await clearDatabase(database);
  },
  advanceClock(durationMs) {
    clockOffsetMs += durationMs;
  },
  async runJobs() {
    for (const job of JOBS) await job(context);
  },
  setMailAvailable(isAvailable) {
    context.mailSender.isAvailable = isAvailable;
  },
  async updateDocuments(collectionName, filter, update) {
    await database.db.collection(collectionName).updateMany(filter, update);
  },
  findDocuments(collectionName, filter) {
    return database.db.collection(collectionName).find(filter).toArray();
  },
};
server.post('/test/:command', async ({ params, body }) => ({
  result: await commands[params.command](...body),
}));

process.once('disconnect', async () => {
  await database.db.dropDatabase();
  await rm(mediaDirectory, { recursive: true });
  process.exit();
});
process.send({ baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }) });
