import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import { clearDatabase, createTestDatabaseUrl } from './test-database.ts';
import { createDevSettings } from '../../dev/dev-settings.ts';
import { FakeClock } from '../../dev/fake-clock.ts';
import { FakeMailSender } from '../../dev/fake-mail-sender.ts';
import { FakeNotifier } from '../../dev/fake-notifier.ts';
import { FakePaymentProvider } from '../../dev/fake-payment-provider.ts';
import { buildServer } from '../../src/build-server.ts';
import { JOBS } from '../../src/jobs/jobs.ts';
import { connectDatabase } from '../../src/persistence/database.ts';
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
    server.databaseUrl = createTestDatabaseUrl();
    server.database = await connectDatabase(server.databaseUrl, {
      monitorCommands: true,
      // Only the fault tests crash mongod, so these writes need not wait for its journal.
      writeConcern: { w: 1, journal: false },
    });
    server.mediaDirectory = await mkdtemp(path.join(tmpdir(), 'toile-media-'));
    await applySchema(server.database);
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
    await server.database.db.dropDatabase();
    await server.database.db.client.close();
    await rm(server.mediaDirectory, { recursive: true });
  });

  return server;
}
