import { and, eq, type SQL } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisory-lock.ts';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { uploads, type UploadRow } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { deletePartialFilesJob } from './delete-partial-files.job.ts';
import { assertStorageAvailable } from './storage-usage.service.ts';

type NewUpload = Pick<UploadRow, 'uploaderId' | 'fileKey' | 'purpose' | 'sizeBytes' | 'status'>;

/** A condition on `uploads`. A request that is repeated while the first is open has its own row. */
export function buildUploadCondition(uploaderId: string, fileKey: string): SQL | undefined {
  return and(eq(uploads.uploaderId, uploaderId), eq(uploads.fileKey, fileKey));
}

/** Serializes the transactions that add to one user's storage usage. */
export function lockUploads(transaction: Transaction, uploaderId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `uploads/${uploaderId}`);
}

/** Call after `lockUploads`. The row counts as `sizeBytes` of storage until it is deleted. */
export async function reserveUpload(
  transaction: Transaction,
  { config, clock }: Dependencies,
  upload: NewUpload,
): Promise<UploadRow> {
  await assertStorageAvailable(transaction, config, upload);
  const values = { ...upload, activeAt: clock.now() };
  return getOnlyRow(await transaction.insert(uploads).values(values).returning());
}

/** Deletes the matching uploads with their partial files, and returns their ids. */
export async function deleteUploads(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await executor.delete(uploads).where(condition).returning();
  if (rows.some(({ status }) => status !== 'multipart')) {
    await enqueueJob(executor, deletePartialFilesJob, {});
  }
  return rows.map(({ id }) => id);
}
