import { randomUUID } from 'node:crypto';
import { isConnectionError } from '../../db/database-errors.ts';
import { files, type FileRow, type UploadRow } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { ProcessedMedia } from '../../media/media-task.ts';
import { convertDiskFullError } from '../../system-errors.ts';
import type { FileKind } from './files.rules.ts';
import { assertStorageAvailable } from './storage-usage.service.ts';
import { buildUploadCondition, deleteUploads, lockUploads } from './upload-reservations.ts';

interface ReservedUpload extends UploadRow {
  idempotencyKey?: string;
  /** Writes the bytes to `path`. */
  receiveContent(path: string): Promise<FileKind>;
}

async function writeStorageEntry(
  { fileStorage, mediaProcessor }: Dependencies,
  storageId: string,
  { purpose, receiveContent }: ReservedUpload,
): Promise<ProcessedMedia> {
  await fileStorage.createEntry(storageId);
  const paths = fileStorage.getPaths(storageId);
  const kind = await receiveContent(paths.upload);
  const media = await mediaProcessor.processMedia({ kind, purpose, paths });
  await fileStorage.flushEntry(storageId);
  return media;
}

function replaceUploadWithFile(
  { database, config, clock }: Dependencies,
  { id, fileKey, uploaderId, idempotencyKey, purpose }: ReservedUpload,
  entry: ProcessedMedia & { storageId: string },
): Promise<FileRow | undefined> {
  const values = { ...entry, key: fileKey, uploaderId, idempotencyKey, purpose };
  return database.transaction(async (transaction) => {
    await lockUploads(transaction, uploaderId);
    const [file] = await transaction
      .insert(files)
      .values({ ...values, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    const deletedIds = await deleteUploads(transaction, buildUploadCondition(uploaderId, fileKey));
    if (!file) return undefined;
    if (!deletedIds.includes(id)) throw new ApiError('not_found', `upload ${id} was cancelled`);
    // Processing can enlarge a file, so the limit is checked again with the new row.
    await assertStorageAvailable(transaction, config, { uploaderId, fileKey, sizeBytes: 0 });
    return file;
  });
}

/** Returns undefined when another upload has taken `fileKey` or `idempotencyKey`. */
export async function storeFile(
  dependencies: Dependencies,
  upload: ReservedUpload,
): Promise<FileRow | undefined> {
  const { fileStorage } = dependencies;
  const storageId = randomUUID();
  let file: FileRow | undefined;
  try {
    const media = await writeStorageEntry(dependencies, storageId, upload);
    file = await replaceUploadWithFile(dependencies, upload, { ...media, storageId });
  } catch (error) {
    // After a lost connection the row may be committed, so `cleanUpFilesJob` resolves it.
    if (!isConnectionError(error)) await fileStorage.deleteEntry(storageId);
    throw convertDiskFullError(error);
  }
  await (file ? fileStorage.commitEntry(storageId) : fileStorage.deleteEntry(storageId));
  return file;
}
