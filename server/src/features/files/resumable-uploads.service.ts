import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { uploads, type UploadRow } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import type { AuthenticatedUser } from '../../http/authenticate.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { createFileTooLargeError } from './file-errors.ts';
import { getMaxUploadBytes } from './files.rules.ts';
import { processUploadJob } from './process-upload.job.ts';
import { buildUploadCondition, lockUploads, reserveUpload } from './upload-reservations.ts';
import type { OpenUploadRequest, ResumableUpload } from './uploads.schemas.ts';
import { assertPurposeAllowed, findRepeatedUpload } from './uploads.service.ts';

/** Returns undefined when the file is already stored. */
async function findOrReserveUpload(
  transaction: Transaction,
  dependencies: Dependencies,
  request: OpenUploadRequest & { uploaderId: string },
): Promise<UploadRow | undefined> {
  const { uploaderId, fileKey, purpose, sizeBytes } = request;
  await lockUploads(transaction, uploaderId);
  if (await findRepeatedUpload(transaction, uploaderId, { fileKey })) return undefined;

  const [upload] = await transaction
    .update(uploads)
    .set({ activeAt: dependencies.clock.now() })
    .where(and(buildUploadCondition(uploaderId, fileKey), ne(uploads.status, 'multipart')))
    .returning();
  if (!upload) return reserveUpload(transaction, dependencies, { ...request, status: 'receiving' });
  if (upload.purpose === purpose && upload.sizeBytes === sizeBytes) return upload;
  throw new ApiError('id_taken', `fileKey ${fileKey} has another purpose or sizeBytes`);
}

function startProcessing({ database }: Dependencies, uploadId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(uploads)
      .set({ status: 'processing' })
      .where(and(eq(uploads.id, uploadId), eq(uploads.status, 'receiving')));
    if (rowCount) await enqueueJob(transaction, processUploadJob, { uploadId });
  });
}

/**
 * Creates the upload of `fileKey`, or reports its state and starts processing once every byte has
 * arrived. A refusal is thrown on every call; after another failure, the next call processes again.
 */
export async function openUpload(
  dependencies: Dependencies,
  user: AuthenticatedUser,
  request: OpenUploadRequest,
): Promise<ResumableUpload> {
  const { database, partialFiles } = dependencies;
  const { fileKey, purpose, sizeBytes } = request;
  assertPurposeAllowed(user, purpose);
  const maxBytes = getMaxUploadBytes(purpose);
  if (sizeBytes > maxBytes) throw createFileTooLargeError(maxBytes);

  const upload = await database.transaction((transaction) =>
    findOrReserveUpload(transaction, dependencies, { ...request, uploaderId: user.id }),
  );
  if (!upload) return { status: 'stored' };

  const { id, status, errorCode } = upload;
  if (errorCode) {
    await database
      .update(uploads)
      .set({ status: 'receiving', errorCode: null })
      .where(and(eq(uploads.id, id), eq(uploads.status, 'failed')));
    throw new ApiError(errorCode, `processing of file ${fileKey} ended with ${errorCode}`);
  }
  if (status === 'receiving') {
    const offset = await partialFiles.openFile(id, sizeBytes);
    if (offset < sizeBytes) return { status, id, offset };
    await startProcessing(dependencies, id);
  }
  return { status: 'processing' };
}

export async function assertUploadOwner(
  { database }: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  const where = and(eq(uploads.id, id), eq(uploads.uploaderId, userId));
  requireRecord(await database.query.uploads.findFirst({ where }), 'upload', id);
}
