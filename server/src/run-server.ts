import type { FastifyInstance } from 'fastify';

import type { Context } from './context.ts';
import { startJobs } from './jobs/job-runner.ts';
import { JOBS } from './jobs/jobs.ts';

export interface ListenAddress {
  host: string;
  port: number;
}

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
    await Promise.all([server.close(), jobRunner.stop()]);
    await context.database.db.client.close();
  }
  process.once('SIGINT', shutDown);
  process.once('SIGTERM', shutDown);
}

/** Ends a command with the error's message instead of a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
