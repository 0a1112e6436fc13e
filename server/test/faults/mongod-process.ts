import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Below the ephemeral range, so that no other socket takes the port while mongod restarts. */
async function findFreePort() {
  const port = randomInt(20_000, 27_000);
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
  await once(listener.close(), 'close');
  return port;
}

/** A `mongod` from PATH, on a temporary directory that the AsyncDisposableStack `resources` removes. */
export async function startMongod(resources, extraArguments = []) {
  const port = await findFreePort();
  const directory = await mkdtemp(path.join(tmpdir(), 'toile-faults-'));
  resources.defer(() => rm(directory, { recursive: true }));
  const commandLine = [
    `--dbpath=${directory}`,
    `--port=${port}`,
    '--bind_ip=127.0.0.1',
    '--nounixsocket',
    '--wiredTigerCacheSizeGB=0.25',
    ...extraArguments,
  ];
  let child;
  let exitPromise;

  async function startProcess() {
    child = spawn('mongod', commandLine, { stdio: ['ignore', 'pipe', 'inherit'] });
    exitPromise = once(child, 'exit');
    await new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        if (line.includes('Waiting for connections')) resolve();
      });
      exitPromise.then(([code]) => reject(new Error(`mongod exited with code ${code}`)), reject);
    });
  }

  async function killProcess() {
    child.kill('SIGKILL');
    await exitPromise;
  }

  await startProcess();
  resources.defer(killProcess);
  return { address: `127.0.0.1:${port}`, start: startProcess, kill: killProcess };
}
