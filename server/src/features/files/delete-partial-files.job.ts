import { ne } from 'drizzle-orm';
import { uploads } from '../../db/schema/files.ts';
import type { Job } from '../../jobs/job.ts';

/** Deletes the bytes of the resumable uploads that are stored, refused, cancelled or expired. */
export const deletePartialFilesJob: Job<unknown> = {
  name: 'delete_partial_files',
  async runJob({ database, partialFiles }) {
    // A row is committed before its file is created, so the files are listed first.
    const ids = await partialFiles.listIds();
    const rows = await database
      .select({ id: uploads.id })
      .from(uploads)
      .where(ne(uploads.status, 'refused'));
    const activeIds = new Set(rows.map(({ id }) => id));
    for (const id of ids) {
      if (!activeIds.has(id)) await partialFiles.deleteFile(id);
    }
  },
};
