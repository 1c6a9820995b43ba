import type { Job } from '../../jobs/job.ts';

export const recoveryJobs: Job<unknown>[] = [];
