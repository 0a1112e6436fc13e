import { expect, onTestFinished, test } from 'vitest';

import { buildDevServer } from '../../dev/build-dev-server.ts';
import { createApiClient } from '../support/api-client.ts';
import { createCustomer, uploadImage } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const origin = 'http://localhost:8081';

async function sendToDevServer(request) {
  const devServer = await buildDevServer(server.context);
  onTestFinished(() => devServer.close());
  return devServer.inject(request);
}

test.each(['/health', '/me', '/unknown'])('sends security headers on %s', async (url) => {
  const { headers } = await createApiClient(server).get(url);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});

test('allows no other origin in production', async () => {
  const { headers } = await createApiClient(server).get('/health', { origin });

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test('refuses a body over 64 KiB', async () => {
  const response = await createApiClient(server).post('/auth/codes', { email: 'a'.repeat(65_536) });

  expect(response.error.code).toBe('payload_too_large');
});

test.each(['terms', 'privacy'])('serves %s in the Markdown that the app renders', async (name) => {
  const { body } = await createApiClient(server).get(`/legal/${name}`);

  expect(body.text).toMatch(/^(((#|##|-) )?[A-Z][^*_`[<|\n]*\n+)+$/);
});

test("answers the preview's preflight on the dev server", async () => {
  const { headers } = await sendToDevServer({
    method: 'OPTIONS',
    url: '/me',
    headers: { origin, 'access-control-request-method': 'PATCH' },
  });

  expect(headers['access-control-allow-methods']).toContain('PATCH');
});

test('lets the preview read an error from the dev server', async () => {
  const { headers } = await sendToDevServer({ url: '/me', headers: { origin } });

  expect(headers['access-control-allow-origin']).toBe(origin);
});

test('lets the preview display an image from the dev server', async () => {
  const { url } = await uploadImage(await createCustomer(server), 'avatar');

  const { headers } = await sendToDevServer({ url });

  expect(headers['cross-origin-resource-policy']).toBe('cross-origin');
});
