import type { Job } from './job-runner.ts';

export const JOBS: readonly Job[] = [];
