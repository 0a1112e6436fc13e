// The dev entry point: the production API with fake mail, payment and push providers.
import type { AddressInfo } from 'node:net';

import { buildDevServer } from './build-dev-server.ts';
import { createDevContext } from './dev-context.ts';
import { devEnvironment } from './dev-environment.ts';
import { connectDatabase } from '../src/persistence/database.ts';
import { applySchema } from '../src/persistence/schema.ts';
import { systemClock } from '../src/providers/clock.ts';
import { exitWithError, runServer } from '../src/run-server.ts';

async function main(): Promise<void> {
  const { port, mongodbUrl, mediaDirectory } = devEnvironment;
  const database = await connectDatabase(mongodbUrl);
  await applySchema(database);
  const context = createDevContext({
    database,
    clock: systemClock,
    mediaDirectory,
    logLine: console.log,
  });
  const server = await buildDevServer(context);
  // Every interface, so that a phone on the same network can connect.
  await runServer(server, context, { host: '0.0.0.0', port });
  const address = server.server.address() as AddressInfo;
  console.log(`Dev API listening on http://localhost:${address.port}`);
}

await main().catch(exitWithError);
