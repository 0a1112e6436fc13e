import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { ROOT_DIRECTORY } from '../paths.ts';

function runNode(args, env) {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...env }, encoding: 'utf8' };
  const { status, stderr } = spawnSync(process.execPath, args, options);
  return { status, stderr };
}

async function occupyPort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return server;
}

test('an older Node stops with the required version', () => {
  const olderNode = "Object.defineProperty(process.versions, 'node', { value: '20.0.0' })";

  const result = runNode([
    '--import',
    `data:text/javascript,${olderNode}`,
    'scripts/check-node-version.js',
  ]);

  expect(result).toEqual({ status: 1, stderr: expect.stringContaining('needs Node 24 or later') });
});

test.each(['PORT', 'METRO_PORT'])('a busy %s stops the dev runner and is named', async (name) => {
  const { port } = (await occupyPort()).address();

  const result = runNode(['scripts/dev.ts'], { PORT: '0', METRO_PORT: '0', [name]: port });

  expect(result).toEqual({
    status: 1,
    stderr: `Port ${port} is in use. Stop the process that uses it, or set ${name} to a free port.\n`,
  });
});

test('an unreachable MongoDB stops the dev runner with its address', async () => {
  const server = await occupyPort();
  const address = `127.0.0.1:${server.address().port}`;
  await once(server.close(), 'close');

  const result = runNode(['scripts/dev.ts'], {
    PORT: '0',
    METRO_PORT: '0',
    MONGODB_URL: `mongodb://${address}/toile`,
  });

  expect(result).toEqual({
    status: 1,
    stderr: expect.stringContaining(`Cannot connect to MongoDB at ${address}`),
  });
});
