import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { isConnectionError } from '../../db/database-errors.ts';
import type { QueryExecutor } from '../../db/database.ts';
import { files, uploads, type FileRow } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import type { CreateResult } from '../../http/responders.ts';
import { isStaffPurpose, type FileKind, type FilePurpose } from './files.rules.ts';
import type { StoredFile } from './files.schemas.ts';
import { storeFile } from './store-file.ts';
import { deleteUploads, lockUploads, reserveUpload } from './upload-reservations.ts';

interface Upload {
  purpose: FilePurpose;
  fileKey?: string;
  idempotencyKey?: string;
  /** An upper bound, which is reserved before the content is read. */
  sizeBytes: number;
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

export async function findRepeatedUpload(
  executor: QueryExecutor,
  uploaderId: string,
  { fileKey, idempotencyKey }: Pick<Upload, 'fileKey' | 'idempotencyKey'>,
): Promise<FileRow | undefined> {
  if (fileKey) {
    const file = await executor.query.files.findFirst({ where: eq(files.key, fileKey) });
    if (!file || file.uploaderId === uploaderId) return file;
    throw new ApiError('id_taken', `fileKey ${fileKey} belongs to another user's file`);
  }
  if (!idempotencyKey) return undefined;
  return executor.query.files.findFirst({
    where: and(eq(files.uploaderId, uploaderId), eq(files.idempotencyKey, idempotencyKey)),
  });
}

export function assertPurposeAllowed({ role }: AuthenticatedUser, purpose: FilePurpose): void {
  if (isStaffPurpose(purpose) && role !== 'staff') {
    throw new ApiError('forbidden', `purpose ${purpose} requires role staff`);
  }
}

async function reserveAndStoreFile(
  dependencies: Dependencies,
  uploaderId: string,
  { fileKey = randomUUID(), purpose, sizeBytes, ...content }: Upload,
): Promise<FileRow | undefined> {
  const { database } = dependencies;
  const values = { uploaderId, fileKey, purpose, sizeBytes, status: 'multipart' } as const;
  const upload = await database.transaction(async (transaction) => {
    await lockUploads(transaction, uploaderId);
    return reserveUpload(transaction, dependencies, values);
  });
  try {
    return await storeFile(dependencies, { ...upload, ...content });
  } catch (error) {
    if (!isConnectionError(error)) await deleteUploads(database, eq(uploads.id, upload.id));
    throw error;
  }
}

export async function uploadFile(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  upload: Upload,
): Promise<CreateResult<StoredFile>> {
  const { database } = dependencies;
  assertPurposeAllowed(user, upload.purpose);
  const existingFile = await findRepeatedUpload(database, user.id, upload);
  if (existingFile) return { record: formatFile(existingFile), isCreated: false };

  const createdFile = await reserveAndStoreFile(dependencies, user.id, upload);
  const file = createdFile ?? (await findRepeatedUpload(database, user.id, upload));
  if (!file) throw new ApiError('id_taken', 'Idempotency-Key was used with another fileKey');
  return { record: formatFile(file), isCreated: file === createdFile };
}
