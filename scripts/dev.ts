// Usage: npm run dev -- [--no-seed] [--photo-directory DIR]
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { EXPO_CLI_PATH, ROOT_DIRECTORY } from './paths.ts';
import { printInstructions } from './print-instructions.ts';
import { devEnvironment } from '../server/dev/dev-environment.ts';
import { seedDatabase } from '../server/dev/seed/seed-database.ts';
import { connectDatabase } from '../server/src/persistence/database.ts';
import { applySchema } from '../server/src/persistence/schema.ts';
import { exitWithError } from '../server/src/run-server.ts';

const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const POLL_INTERVAL_MS = 200;

const children: ChildProcess[] = [];
const stopController = new AbortController();

async function assertPortFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName} to a free port.`,
    );
  });
  await once(server.close(), 'close');
}

/** The address at which a phone on the same network reaches this computer. */
function getLanHostname(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? 'localhost';
}

async function prepareDatabase(isSeeded: boolean, photoDirectory?: string): Promise<void> {
  const database = await connectDatabase(devEnvironment.mongodbUrl);
  await applySchema(database);
  if (isSeeded) {
    console.log('Seeding the database if it is empty…');
    await seedDatabase({ database, mediaDirectory: devEnvironment.mediaDirectory, photoDirectory });
  }
  await database.db.client.close();
}

function stopChildren(): void {
  stopController.abort();
  for (const child of children) child.kill();
}

/** When one child exits, the others are stopped. */
function startChild(args: string[], directory: string, env: Record<string, string> = {}): void {
  const child = spawn(process.execPath, args, {
    cwd: path.join(ROOT_DIRECTORY, directory),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Without a terminal, Expo prints no instructions of its own.
  child.stdout.pipe(process.stdout);
  child.once('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
}

async function waitUntilListening(url: string): Promise<void> {
  const { signal } = stopController;
  while (!signal.aborted && !(await fetch(url, { signal }).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    allowNegative: true,
    options: {
      seed: { type: 'boolean', default: true },
      'photo-directory': { type: 'string' },
      device: { type: 'boolean', default: false },
    },
  });
  const apiPort = devEnvironment.port;
  await assertPortFree(apiPort, 'PORT');
  await assertPortFree(METRO_PORT, 'METRO_PORT');
  await prepareDatabase(values.seed, values['photo-directory']);

  const hostname = getLanHostname();
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  startChild(['server/dev/main.ts'], '.');
  startChild(
    [EXPO_CLI_PATH, 'start', '--port', String(METRO_PORT), values.device ? '--dev-client' : '--go'],
    values.device ? 'app' : 'app/dev',
    {
      REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      EXPO_PUBLIC_API_PORT: String(apiPort),
      EXPO_PUBLIC_API_URL: `http://${hostname}:${apiPort}`,
      // The dev server needs neither an Expo account nor a desktop debugger.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  );

  await waitUntilListening(`http://127.0.0.1:${apiPort}/health`);
  await waitUntilListening(`http://127.0.0.1:${METRO_PORT}/status`);
  if (stopController.signal.aborted) return;
  printInstructions({
    hostname,
    metroPort: METRO_PORT,
    isDevelopmentBuild: values.device,
    isSeeded: values.seed,
  });
}

await main().catch(exitWithError);
