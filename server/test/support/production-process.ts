import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { onTestFinished, vi } from 'vitest';

import { connectToApi } from './api-client.ts';
import { COMPILE_CACHE_VARIABLES } from './compile-cache.ts';
import { WAIT_OPTIONS } from './socket-client.ts';

const ENTRY_POINT = path.join(import.meta.dirname, '../../src/main.ts');

export const REQUIRED_VARIABLES = {
  MONGODB_URL: 'mongodb://127.0.0.1:27017/toile',
  MEDIA_DIRECTORY: 'media',
  SIGN_IN_CODE_SECRET: 'a-sign-in-code-secret-of-32-characters',
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'Toile <no-reply@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
};

/** Runs the production entry point on the test server's database until the test ends. */
export function spawnProduction(server, variables, nodeArguments = []) {
  const child = spawn(process.execPath, [...nodeArguments, ENTRY_POINT], {
    env: {
      ...COMPILE_CACHE_VARIABLES,
      ...REQUIRED_VARIABLES,
      MONGODB_URL: server.databaseUrl,
      MEDIA_DIRECTORY: server.mediaDirectory,
      PORT: '0',
      ...variables,
    },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  onTestFinished(() => child.kill('SIGKILL'));
  return { child, output, exited };
}

export function waitForOutput({ output }, pattern) {
  return vi.waitUntil(() => output.stdout.match(pattern), WAIT_OPTIONS);
}

/** Like `spawnProduction`, and waits until it listens. The result is a `server` for API clients. */
export async function startProduction(...parameters) {
  const production = spawnProduction(...parameters);
  const [, baseUrl] = await waitForOutput(production, /listening at (http:[^"]+)/);
  return { ...production, ...connectToApi(baseUrl) };
}
