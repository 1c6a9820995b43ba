import type { Job } from '../../jobs/job.ts';
import { cleanUpFilesJob } from './clean-up-files.job.ts';
import { deleteStorageEntriesJob } from './delete-storage-entries.job.ts';

export const fileJobs: Job<unknown>[] = [cleanUpFilesJob, deleteStorageEntriesJob];
