import type { Job } from '../../jobs/job.ts';

export const authJobs: Job<unknown>[] = [];
