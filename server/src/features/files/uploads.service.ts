import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { isConnectionError } from '../../db/database-errors.ts';
import { files, type FileRow } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import type { CreateResult } from '../../http/responders.ts';
import type { ProcessedMedia } from '../../media/media-task.ts';
import { convertDiskFullError } from '../../system-errors.ts';
import { isStaffPurpose, type FileKind, type FilePurpose } from './files.rules.ts';
import type { StoredFile } from './files.schemas.ts';

interface Upload {
  purpose: FilePurpose;
  fileKey?: string;
  idempotencyKey?: string;
  /** Writes the bytes to `path`. It is not called for a repeat of a stored upload. */
  receiveContent(path: string): Promise<FileKind>;
}

function formatFile(file: FileRow): StoredFile {
  const { key, sizeBytes, mime, md5, width, height, pageCount, durationSeconds, thumbhash } = file;
  return {
    fileKey: key,
    sizeBytes,
    mime,
    md5,
    width,
    height,
    pageCount,
    durationSeconds,
    thumbhash,
  };
}

async function findRepeatedUpload(
  { database }: Dependencies,
  uploaderId: string,
  { fileKey, idempotencyKey }: Upload,
): Promise<FileRow | undefined> {
  if (fileKey) {
    const file = await database.query.files.findFirst({ where: eq(files.key, fileKey) });
    if (!file || file.uploaderId === uploaderId) return file;
    throw new ApiError('id_taken', `fileKey ${fileKey} belongs to another user's file`);
  }
  if (!idempotencyKey) return undefined;
  return database.query.files.findFirst({
    where: and(eq(files.uploaderId, uploaderId), eq(files.idempotencyKey, idempotencyKey)),
  });
}

async function writeStorageEntry(
  { fileStorage, mediaProcessor }: Dependencies,
  storageId: string,
  { purpose, receiveContent }: Upload,
): Promise<ProcessedMedia> {
  await fileStorage.createEntry(storageId);
  const paths = fileStorage.getPaths(storageId);
  const kind = await receiveContent(paths.upload);
  const media = await mediaProcessor.processMedia({ kind, purpose, paths });
  await fileStorage.flushEntry(storageId);
  return media;
}

/** Returns undefined when another upload has taken `fileKey` or `idempotencyKey`. */
async function storeFile(
  dependencies: Dependencies,
  uploaderId: string,
  upload: Upload,
): Promise<FileRow | undefined> {
  const { database, fileStorage, clock } = dependencies;
  const { fileKey: key, idempotencyKey, purpose } = upload;
  const storageId = randomUUID();
  let file: FileRow | undefined;
  try {
    const media = await writeStorageEntry(dependencies, storageId, upload);
    [file] = await database
      .insert(files)
      .values({
        ...media,
        key,
        idempotencyKey,
        purpose,
        storageId,
        uploaderId,
        createdAt: clock.now(),
      })
      .onConflictDoNothing()
      .returning();
  } catch (error) {
    // After a lost connection the row may be committed, so `cleanUpFilesJob` resolves it.
    if (!isConnectionError(error)) await fileStorage.deleteEntry(storageId);
    throw convertDiskFullError(error);
  }
  await (file ? fileStorage.commitEntry(storageId) : fileStorage.deleteEntry(storageId));
  return file;
}

export async function uploadFile(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  upload: Upload,
): Promise<CreateResult<StoredFile>> {
  if (isStaffPurpose(upload.purpose) && user.role !== 'staff') {
    throw new ApiError('forbidden', `purpose ${upload.purpose} requires role staff`);
  }
  const existingFile = await findRepeatedUpload(dependencies, user.id, upload);
  if (existingFile) return { record: formatFile(existingFile), isCreated: false };

  const createdFile = await storeFile(dependencies, user.id, upload);
  const file = createdFile ?? (await findRepeatedUpload(dependencies, user.id, upload));
  if (!file) throw new ApiError('id_taken', 'Idempotency-Key was used with another fileKey');
  return { record: formatFile(file), isCreated: file === createdFile };
}
