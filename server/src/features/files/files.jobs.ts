import type { Job } from '../../jobs/job.ts';
import { deleteStorageEntriesJob } from './delete-storage-entries.job.ts';

export const fileJobs: Job<unknown>[] = [deleteStorageEntriesJob];
