import { afterEach, expect, test, vi } from 'vitest';

import { createDatabaseUrl } from '../../dev/database-url.ts';

afterEach(() => vi.unstubAllEnvs());

test.each([
  [undefined, 'mongodb://127.0.0.1:27017/scratch'],
  ['mongodb://db:27018', 'mongodb://db:27018/scratch'],
  ['mongodb://a:1,b:2/toile?replicaSet=main', 'mongodb://a:1,b:2/scratch?replicaSet=main'],
])('with MONGODB_URL %s, the URL is %s', (serverUrl, expectedUrl) => {
  vi.stubEnv('MONGODB_URL', serverUrl);

  expect(createDatabaseUrl('scratch')).toBe(expectedUrl);
});
