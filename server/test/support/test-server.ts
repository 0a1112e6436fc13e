import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';

import { clearDatabase, connectTestDatabase } from './test-database.ts';
import { createDatabaseUrl } from '../../dev/database-url.ts';
import { createDevSettings } from '../../dev/dev-settings.ts';
import { FakeClock } from '../../dev/fake-clock.ts';
import { FakeMailSender } from '../../dev/fake-mail-sender.ts';
import { FakeNotifier } from '../../dev/fake-notifier.ts';
import { FakePaymentProvider } from '../../dev/fake-payment-provider.ts';
import { buildServer } from '../../src/build-server.ts';
import { JOBS } from '../../src/jobs/jobs.ts';
import { applySchema } from '../../src/persistence/schema.ts';

/** Far in the future, so that MongoDB's TTL monitor never deletes a test's documents. */
const TEST_START_TIME = new Date('2040-01-10T12:00:00Z');

/**
 * Gives each test of the file a new server, with new fakes, on an empty database.
 * `overrideContext(context)` returns the dependencies to replace.
 */
export function setUpTestServer(overrideContext = () => ({})) {
  const server = {
    async sendRequest({ method, url, headers, body }) {
      const response = await server.fastify.inject({ method, url, headers, payload: body });
      const isJson = response.headers['content-type']?.includes('json');
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    },
    async runJobs() {
      for (const job of JOBS) await job(server.context);
    },
    async getSignInCode(email) {
      return server.mailSender.getLatestCode(email);
    },
  };

  beforeAll(async () => {
    // Creating the indexes takes longer than most files' tests, so a worker's files share them.
    const databaseName = `${inject('databaseNamePrefix')}_${process.env.VITEST_POOL_ID}`;
    server.databaseUrl = createDatabaseUrl(databaseName);
    server.database = await connectTestDatabase(databaseName, { monitorCommands: true });
    server.mediaDirectory = await mkdtemp(path.join(tmpdir(), 'toile-media-'));
    await applySchema(server.database);
    await server.database.events.deleteMany({});
    await clearDatabase(server.database);
  });

  beforeEach(async () => {
    const clock = new FakeClock(TEST_START_TIME);
    const context = {
      database: server.database,
      clock,
      logger: pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
      mailSender: new FakeMailSender(),
      notifier: new FakeNotifier(),
      paymentProvider: new FakePaymentProvider(server.database.db, clock),
      settings: createDevSettings(server.mediaDirectory),
    };
    server.context = { ...context, ...overrideContext(context) };
    Object.assign(server, server.context);
    server.fastify = await buildServer(server.context);
  });

  afterEach(async () => {
    await server.fastify.close();
    await clearDatabase(server.database);
  });

  afterAll(async () => {
    await server.database.db.client.close();
    await rm(server.mediaDirectory, { recursive: true });
  });

  return server;
}
