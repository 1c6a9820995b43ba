import { subDays } from 'date-fns';
import { and, eq, lt, not } from 'drizzle-orm';
import { files, uploads } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Job } from '../../jobs/job.ts';
import { deletePartialFilesJob } from './delete-partial-files.job.ts';
import { releaseFiles } from './file-references.service.ts';
import { isFileAttached } from './file-references.ts';

const UNATTACHED_FILE_LIFETIME_DAYS = 7;
/** Counted from the last request that started or resumed the upload. */
const UPLOAD_LIFETIME_DAYS = 3;
/** Longer than any upload, which may be in progress on another instance. */
const PENDING_ENTRY_LIFETIME_DAYS = 1;

async function deleteExpiredFiles({ database, clock }: Dependencies): Promise<void> {
  const createdBefore = subDays(clock.now(), UNATTACHED_FILE_LIFETIME_DAYS);
  const expiredFiles = await database
    .select({ key: files.key })
    .from(files)
    .where(and(lt(files.createdAt, createdBefore), not(isFileAttached())));
  for (const { key } of expiredFiles) {
    await database.transaction((transaction) => releaseFiles(transaction, [key]));
  }
}

async function deleteExpiredUploads(dependencies: Dependencies): Promise<void> {
  const activeBefore = subDays(dependencies.clock.now(), UPLOAD_LIFETIME_DAYS);
  await dependencies.database.delete(uploads).where(lt(uploads.activeAt, activeBefore));
  await deletePartialFilesJob.runJob(dependencies, {});
}

/** An entry stays pending when the process or its database connection ends during an upload. */
async function resolvePendingEntries({
  database,
  fileStorage,
  clock,
}: Dependencies): Promise<void> {
  const createdBefore = subDays(clock.now(), PENDING_ENTRY_LIFETIME_DAYS);
  for (const storageId of await fileStorage.listPendingIds(createdBefore)) {
    const hasRow = (await database.$count(files, eq(files.storageId, storageId))) > 0;
    await (hasRow ? fileStorage.commitEntry(storageId) : fileStorage.deleteEntry(storageId));
  }
}

export const cleanUpFilesJob: Job<unknown> = {
  name: 'clean_up_files',
  schedule: '41 * * * *',
  async runJob(dependencies) {
    await deleteExpiredFiles(dependencies);
    await deleteExpiredUploads(dependencies);
    await resolvePendingEntries(dependencies);
  },
};
