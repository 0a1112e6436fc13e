// The production entry point.
import { buildServer } from './build-server.ts';
import { parseConfig } from './config.ts';
import { createProductionContext } from './production-context.ts';
import { exitWithError, runServer } from './run-server.ts';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const context = await createProductionContext(config);
  await runServer(await buildServer(context), context, { host: config.HOST, port: config.PORT });
}

await main().catch(exitWithError);
