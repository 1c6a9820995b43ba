import type { Job } from '../../jobs/job.ts';

export const enrollmentJobs: Job<unknown>[] = [];
