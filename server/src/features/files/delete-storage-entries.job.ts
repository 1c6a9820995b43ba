import type { Job } from '../../jobs/job.ts';

export const deleteStorageEntriesJob: Job<{ storageIds: string[] }> = {
  name: 'delete_storage_entries',
  async runJob({ fileStorage }, { storageIds }) {
    for (const storageId of storageIds) await fileStorage.deleteEntry(storageId);
  },
};
