import { and, eq, exists, inArray, not } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { courses, materialImages, materials, milestoneImages } from '../../db/schema/courses.ts';
import { files, type FileRow } from '../../db/schema/files.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { deleteStorageEntriesJob } from './delete-storage-entries.job.ts';
import {
  createFileNotFoundError,
  createFileTooLargeError,
  createFileTypeError,
} from './file-errors.ts';
import { isFileAttached, isFileReferencedBy } from './file-references.ts';
import { getFileKind, getMaxFileBytes, type FilePurpose } from './files.rules.ts';
import { buildUploadCondition, deleteUploads } from './upload-reservations.ts';

const COURSE_FILE_COLUMNS = [
  courses.coverKey,
  materials.fileKey,
  materials.captionsKey,
  materials.posterKey,
  materialImages.fileKey,
  milestoneImages.fileKey,
];

async function lockFile(transaction: Transaction, fileKey: string): Promise<FileRow | undefined> {
  const [file] = await transaction.select().from(files).where(eq(files.key, fileKey)).for('update');
  return file;
}

/** Locks in key order. To replace shared files without a deadlock, lock old and new together. */
export async function lockFiles(
  transaction: Transaction,
  fileKeys: (string | null)[],
): Promise<void> {
  const keys = fileKeys.filter((key) => key !== null);
  await transaction
    .select({ key: files.key })
    .from(files)
    .where(inArray(files.key, keys))
    .orderBy(files.key)
    .for('update');
}

async function canReuseCourseFile(
  transaction: Transaction,
  userId: string,
  fileKey: string,
): Promise<boolean> {
  const isStaff = exists(
    transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), eq(users.role, 'staff'))),
  );
  const condition = and(eq(files.key, fileKey), isStaff, isFileReferencedBy(COURSE_FILE_COLUMNS));
  return (await transaction.$count(files, condition)) > 0;
}

/**
 * Call before writing a reference to `fileKey`. The uploader may attach a file, and any staff
 * member one that a course already uses. The row lock excludes deletion until the commit.
 */
export async function attachFile(
  transaction: Transaction,
  { fileKey, userId, purpose }: { fileKey: string; userId: string; purpose: FilePurpose },
): Promise<FileRow> {
  const file = await lockFile(transaction, fileKey);
  if (
    !file ||
    (file.uploaderId !== userId && !(await canReuseCourseFile(transaction, userId, fileKey)))
  ) {
    throw createFileNotFoundError(fileKey);
  }

  const maxBytes = getMaxFileBytes(purpose, file.mime);
  if (!maxBytes) throw createFileTypeError(purpose, file.mime);
  // An image's limit is the same for every purpose and applies before re-encoding.
  if (getFileKind(file.mime) !== 'image' && file.sizeBytes > maxBytes) {
    throw createFileTooLargeError(maxBytes);
  }
  return file;
}

/** Call after removing references: deletes those of `fileKeys` that have no reference left. */
export async function releaseFiles(
  transaction: Transaction,
  fileKeys: (string | null | undefined)[],
): Promise<void> {
  const keys = fileKeys.filter((key) => typeof key === 'string');
  if (keys.length === 0) return;

  // The lock is a separate statement, so that the delete's snapshot includes the references that
  // the previous lock holder added or removed.
  await lockFiles(transaction, keys);
  const deletedFiles = await transaction
    .delete(files)
    .where(and(inArray(files.key, keys), not(isFileAttached())))
    .returning({ storageId: files.storageId });

  if (deletedFiles.length === 0) return;
  const storageIds = deletedFiles.map(({ storageId }) => storageId);
  await enqueueJob(transaction, deleteStorageEntriesJob, { storageIds });
}

/** Also cancels an upload of `fileKey` that is in progress. */
export function deleteUnattachedFile(
  { database }: Dependencies,
  userId: string,
  fileKey: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const uploadIds = await deleteUploads(transaction, buildUploadCondition(userId, fileKey));
    const file = await lockFile(transaction, fileKey);
    if (uploadIds.length > 0 && !file) return;
    if (file?.uploaderId !== userId) throw createFileNotFoundError(fileKey);
    if ((await transaction.$count(files, and(eq(files.key, fileKey), isFileAttached()))) > 0) {
      throw new ApiError('file_in_use', `a record refers to file ${fileKey}`);
    }
    await releaseFiles(transaction, [fileKey]);
  });
}
