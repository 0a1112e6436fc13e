// The entry point of `npm run support`.
import { parseConfig } from './config.ts';
import { SUPPORT_USAGE, parseSupportCommand } from './modules/support/support-commands.ts';
import { createProductionContext } from './production-context.ts';
import { exitWithError } from './run-server.ts';

const EXIT_TIMEOUT_MS = 10_000;

async function main(commandLine: string[]): Promise<void> {
  if (commandLine.length === 0 || commandLine.includes('--help')) {
    console.log(SUPPORT_USAGE);
    return;
  }
  const executeCommand = parseSupportCommand(commandLine);
  const context = await createProductionContext(parseConfig(process.env));
  console.log(await executeCommand(context));
  // Unreferenced, so it fires only if a push or a payment adapter holds the event loop open.
  setTimeout(() => process.exit(0), EXIT_TIMEOUT_MS).unref();
  await context.database.db.client.close();
}

await main(process.argv.slice(2)).catch(exitWithError);
