import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from '../context.ts';

/** Processes whatever is due. Any number of processes may run the same job at once. */
export type Job = (context: Context) => Promise<void>;

export interface JobRunner {
  /** Resolves once every running job has returned. */
  stop(): Promise<void>;
}

const JOB_INTERVAL_MS = 2000;

async function repeatJob(context: Context, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job(context);
    } catch (error) {
      context.logger.error({ err: error, jobName: job.name }, 'Job failed');
    }
    // `sleep` rejects on abort, which the loop condition handles.
    await sleep(JOB_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}

/** Each job has its own loop, so a slow provider call in one does not delay the others. */
export function startJobs(context: Context, jobs: readonly Job[]): JobRunner {
  const controller = new AbortController();
  const loops = jobs.map((job) => repeatJob(context, job, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
