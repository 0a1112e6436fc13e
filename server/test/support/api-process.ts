import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { connectToApi } from './api-client.ts';
import { COMPILE_CACHE_VARIABLES } from './compile-cache.ts';

const DEV_ENTRY_POINT = path.join(import.meta.dirname, '../../dev/main.ts');

/** Starts a dev API process, on a free port by default. The result is a `server` for the factories. */
export async function startApiProcess({ databaseUrl, mediaDirectory, port = 0, environment }) {
  const child = spawn(process.execPath, [DEV_ENTRY_POINT], {
    env: {
      ...process.env,
      ...COMPILE_CACHE_VARIABLES,
      ...environment,
      PORT: port,
      MONGODB_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const listeningPort = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = line.match(/listening on http:\/\/localhost:(\d+)/);
      if (match) resolve(Number(match[1]));
    });
    exitPromise.then(([exitCode]) => reject(new Error(`The API exited with code ${exitCode}`)));
  });

  return {
    ...connectToApi(`http://127.0.0.1:${listeningPort}`),
    port: listeningPort,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}
