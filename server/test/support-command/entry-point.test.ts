import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { COMPILE_CACHE_VARIABLES } from '../support/compile-cache.ts';
import { prepareReleasedOrder } from '../support/order-helpers.ts';
import { REQUIRED_VARIABLES } from '../support/production-process.ts';
import { setUpTestServer } from '../support/test-server.ts';

const ENTRY_POINT = path.join(import.meta.dirname, '../../src/support.ts');
const SERVER_URL = new URL('../../', import.meta.url);
const UNKNOWN_ID = 'f'.repeat(24);

const server = setUpTestServer();

async function runEntryPoint(commandLine, variables) {
  const child = spawn(process.execPath, [ENTRY_POINT, ...commandLine], {
    env: {
      ...COMPILE_CACHE_VARIABLES,
      ...REQUIRED_VARIABLES,
      MONGODB_URL: server.databaseUrl,
      MEDIA_DIRECTORY: server.mediaDirectory,
      LOG_LEVEL: 'silent',
      ...variables,
    },
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode, stdout: stdout.trim(), stderr: stderr.trim() };
}

/**
 * Configures an adapter that shares its records with the test server's provider. Its connection
 * holds the event loop open, so only the exit timeout ends the command. The module shortens it.
 */
async function writePaymentModule() {
  const modulePath = path.join(server.mediaDirectory, 'payment-provider.mjs');
  const source = `
    import { FakePaymentProvider } from '${SERVER_URL}dev/fake-payment-provider.ts';
    import { connectDatabase } from '${SERVER_URL}src/persistence/database.ts';
    const { db } = await connectDatabase(process.env.MONGODB_URL);
    const setRealTimeout = setTimeout;
    globalThis.setTimeout = (callback, delayMs) =>
      setRealTimeout(callback, delayMs === 10_000 ? 100 : delayMs);
    export default () => new FakePaymentProvider(db, { getTime: () => new Date() });
  `;
  await writeFile(modulePath, source);
  return { PAYMENT_PROVIDER_MODULE: modulePath, PAYMENT_CALLBACK_SECRET: 's'.repeat(32) };
}

test('without a command, prints the usage and needs no configuration', async () => {
  const result = await runEntryPoint([], { MONGODB_URL: '' });

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('refund-order <order-id>'),
  });
});

test.each([
  [['refund-order'], 'refund-order takes one argument, <order-id>'],
  [['refund-order', UNKNOWN_ID], `Order ${UNKNOWN_ID} was not found`],
])('exits with code 1 and the reason for %j', async (commandLine, expectedMessage) => {
  const result = await runEntryPoint(commandLine);

  expect(result).toMatchObject({ exitCode: 1, stderr: expectedMessage });
});

test('refunds a completed order through the configured provider', async () => {
  const { order } = await prepareReleasedOrder(server);

  const result = await runEntryPoint(['refund-order', order.id], await writePaymentModule());

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: `Order ${order.id} is cancelled and refunded`,
  });
  expect(await server.paymentProvider.listPayments()).toMatchObject([{ refundCount: 1 }]);
});
