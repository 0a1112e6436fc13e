import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import packageLock from '../../../package-lock.json' with { type: 'json' };
import { createApiClient } from '../support/api-client.ts';
import { createCustomer, signIn } from '../support/factories.ts';
import { spawnProduction, startProduction, waitForOutput } from '../support/production-process.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { connectUser } from '../support/socket-client.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const FAKE_PROVIDER_URL = new URL('../../dev/fake-payment-provider.ts', import.meta.url);

async function writePaymentModule(source) {
  const modulePath = path.join(server.mediaDirectory, 'payment-provider.mjs');
  await writeFile(modulePath, source);
  return { PAYMENT_PROVIDER_MODULE: modulePath, PAYMENT_CALLBACK_SECRET: 's'.repeat(32) };
}

/** A session that is valid by the system clock, which the production process uses. */
function createCurrentCustomer() {
  server.clock.setTime(new Date());
  return createCustomer(server);
}

test('loads no dev file and no package that npm ci --omit=dev leaves out', async () => {
  const devPaths = Object.entries(packageLock.packages)
    .filter(([, entry]) => entry.dev)
    .map(([packagePath]) => packagePath)
    .concat('server/dev', 'server/test');
  const preloadPath = path.join(import.meta.dirname, 'print-loaded-modules.ts');

  const { output } = await startProduction(server, {}, ['--import', preloadPath]);

  const rootUrl = new URL('../../../', import.meta.url);
  expect(output.stdout).toContain(`Loaded ${rootUrl}node_modules/fastify/`);
  expect(devPaths.filter((devPath) => output.stdout.includes(`${rootUrl}${devPath}/`))).toEqual([]);
});

test('serves no /dev route', async () => {
  const production = await startProduction(server);

  expect((await createApiClient(production).get('/dev/payments')).status).toBe(404);
});

test.each([
  [{ SMTP_HOST: '' }, 'SMTP_HOST: Required'],
  [{ LEGAL_DIRECTORY: import.meta.dirname }, 'LEGAL_DIRECTORY: ENOENT'],
  [{ MEDIA_DIRECTORY: import.meta.filename }, 'MEDIA_DIRECTORY: EEXIST'],
])('exits with code 1 and names the invalid variable %#', async (variables, expectedMessage) => {
  const { exited, output } = spawnProduction(server, variables);

  expect([await exited, output.stderr]).toEqual([1, expect.stringContaining(expectedMessage)]);
});

test('signs in with a code sent by SMTP', async () => {
  const { promise: mail, resolve } = Promise.withResolvers();
  const smtpPort = await startSmtpServer({
    onData: async (stream, _session, done) => {
      resolve(await text(stream));
      done();
    },
  });
  const production = await startProduction(server, { SMTP_PORT: smtpPort });
  const getSignInCode = async () => (await mail).match(/code is (\d{6})/)[1];

  const user = await signIn({ ...production, getSignInCode }, 'ada@example.com');

  expect((await user.get('/me')).body.email).toBe('ada@example.com');
});

test('logs a refused recipient without the email address', async () => {
  const smtpPort = await startSmtpServer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox ${address}`)),
  });
  const production = await startProduction(server, { SMTP_PORT: smtpPort });

  await createApiClient(production).post('/auth/codes', { email: 'ada@example.com' });

  await waitForOutput(production, /EENVELOPE[^]*request completed/);
  expect(production.output.stdout).not.toContain('ada@example.com');
});

test('has no payments without PAYMENT_PROVIDER_MODULE', async () => {
  const { token } = await createCurrentCustomer();
  const production = await startProduction(server);

  const { body } = await createApiClient(production, token).get('/settings');

  expect(body.arePaymentsAvailable).toBe(false);
});

test('loads the provider of PAYMENT_PROVIDER_MODULE', async () => {
  const { token } = await createCurrentCustomer();
  const variables = await writePaymentModule(`
    import { FakePaymentProvider } from '${FAKE_PROVIDER_URL}';
    export default async () => Object.create(FakePaymentProvider.prototype);
  `);
  const production = await startProduction(server, variables);

  const { body } = await createApiClient(production, token).get('/settings');

  expect(body.arePaymentsAvailable).toBe(true);
});

test.each([
  ['export default {};', 'Expected a function as the default export'],
  ['export default () => ({ createPayment() {} });', 'The provider lacks confirmPayment'],
])('refuses the payment module "%s"', async (source, expectedMessage) => {
  const { exited, output } = spawnProduction(server, await writePaymentModule(source));

  await exited;

  expect(output.stderr).toContain(`PAYMENT_PROVIDER_MODULE: ${expectedMessage}`);
});

test('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const { token } = await createCurrentCustomer();
  const production = await startProduction(server);
  const pendingRequest = request(`${production.baseUrl}/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });
  pendingRequest.write('{"displayName":');
  await waitForOutput(production, /incoming request/);

  production.child.kill('SIGTERM');
  await waitForOutput(production, /Shutting down/);
  const [response] = await once(pendingRequest.end('"Ada"}'), 'response');

  expect([response.statusCode, await production.exited]).toEqual([200, 0]);
});

test('closes sockets on SIGTERM without ending their sessions', async () => {
  const customer = await createCurrentCustomer();
  const production = await startProduction(server);
  const client = await connectUser(production.baseUrl, customer);

  production.child.kill('SIGTERM');

  expect([await client.closed, await production.exited]).toEqual([1005, 0]);
});
