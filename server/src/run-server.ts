import type { FastifyInstance } from 'fastify';

import type { Context } from './context.ts';
import { startJobs } from './jobs/job-runner.ts';
import { JOBS } from './jobs/jobs.ts';

export interface ListenAddress {
  host: string;
  port: number;
}

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Listens and runs the jobs. SIGINT or SIGTERM finishes the work in progress, then closes. */
export async function runServer(
  server: FastifyInstance,
  context: Context,
  address: ListenAddress,
): Promise<void> {
  try {
    await server.listen(address);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    const message = `Port ${address.port} is in use. Stop the process that uses it, or set PORT to a free port.`;
    throw new Error(message, { cause: error });
  }
  const jobRunner = startJobs(context, JOBS);

  async function shutDown(): Promise<void> {
    context.logger.info('Shutting down');
    setTimeout(() => {
      context.logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    // Otherwise a connection with a request in progress stays open after its response.
    server.server.keepAliveTimeout = 1;
    await Promise.all([server.close(), jobRunner.stop()]);
    await context.database.db.client.close();
    // A payment adapter or a push in progress may still hold the event loop open.
    process.exit(0);
  }
  process.once('SIGINT', shutDown);
  process.once('SIGTERM', shutDown);
}

/** Ends a command with the error's message instead of a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
