import { describe, expect, test } from 'vitest';

import { createApiClient } from '../support/api-client.ts';
import { createCustomer } from '../support/factories.ts';
import { setUpTestServer } from '../support/test-server.ts';

async function getStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

function setUpLimitedServer(rateLimits, trustedProxies = []) {
  return setUpTestServer(({ settings }) => ({
    settings: {
      ...settings,
      trustedProxies,
      rateLimits: { ...settings.rateLimits, ...rateLimits },
    },
  }));
}

describe('per account', () => {
  const perAccount = { uploads: 1, checkouts: 2, messages: 3, writes: 5 };
  const server = setUpLimitedServer({ perAccount });

  test.each([
    ['/media?purpose=chat', 1],
    ['/orders', 2],
    ['/channels/000000000000000000000000/messages', 3],
    // Profile setup has used one write.
    ['/tickets', 4],
  ])('refuses POST %s after %i requests', async (url, allowedCount) => {
    const customer = await createCustomer(server);

    const statuses = await getStatuses(6, () => customer.post(url, {}));

    expect(statuses.indexOf(429)).toBe(allowedCount);
  });

  test('answers rate_limited with the seconds to wait', async () => {
    const customer = await createCustomer(server);
    await customer.post('/media?purpose=chat', {});

    const { error, headers } = await customer.post('/media?purpose=chat', {});

    expect([error.code, Number(headers['retry-after']) > 0]).toEqual(['rate_limited', true]);
  });

  test('counts each account separately', async () => {
    const customers = [await createCustomer(server), await createCustomer(server)];

    const statuses = await getStatuses(2, (index) => customers[index].post('/media', {}));

    expect(statuses).not.toContain(429);
  });

  test('does not limit reads', async () => {
    const customer = await createCustomer(server);

    expect(await getStatuses(6, () => customer.get('/me'))).not.toContain(429);
  });
});

describe('per address, behind a trusted proxy', () => {
  const server = setUpLimitedServer({ perAddress: { requests: 2, signIns: 1 } }, ['127.0.0.1']);

  test.each([
    ['one client', (_index) => '192.0.2.1', [200, 200, 429]],
    ['different clients', (index) => `192.0.2.${index}`, [200, 200, 200]],
    ['a client that forges the header', (index) => `192.0.2.${index}, 192.0.2.9`, [200, 200, 429]],
  ])('counts %s', async (_description, getHeader, expected) => {
    const statuses = await getStatuses(3, (index) =>
      createApiClient(server).get('/health', { 'x-forwarded-for': getHeader(index) }),
    );

    expect(statuses).toEqual(expected);
  });

  test('limits sign-in requests across emails', async () => {
    const statuses = await getStatuses(2, (index) =>
      createApiClient(server).post('/auth/codes', { email: `user${index}@example.com` }),
    );

    expect(statuses).toEqual([204, 429]);
  });
});

describe('per address, with no proxy', () => {
  const server = setUpLimitedServer({ perAddress: { requests: 2, signIns: 1 } });

  test('ignores X-Forwarded-For', async () => {
    const statuses = await getStatuses(3, (index) =>
      createApiClient(server).get('/health', { 'x-forwarded-for': `192.0.2.${index}` }),
    );

    expect(statuses).toEqual([200, 200, 429]);
  });
});
