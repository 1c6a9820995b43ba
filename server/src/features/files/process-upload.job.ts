import { copyFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import { uploads, type UploadRow } from '../../db/schema/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Job } from '../../jobs/job.ts';
import { deletePartialFilesJob } from './delete-partial-files.job.ts';
import { createFileTooLargeError, requireAcceptedType } from './file-errors.ts';
import type { FileKind } from './files.rules.ts';
import { storeFile } from './store-file.ts';

/** The partial file remains, so that processing can be repeated without a second upload. */
async function copyPartialFile(
  { partialFiles }: Dependencies,
  { id, purpose, sizeBytes }: UploadRow,
  path: string,
): Promise<FileKind> {
  await copyFile(partialFiles.getPath(id), path);
  const { kind, maxBytes } = requireAcceptedType(purpose, (await fileTypeFromFile(path))?.mime);
  if (sizeBytes > maxBytes) throw createFileTooLargeError(maxBytes);
  return kind;
}

/** A `refused` file will never be accepted. A `failed` one can be, once its cause is removed. */
function describeFailure(error: unknown): Pick<UploadRow, 'status' | 'errorCode'> {
  if (!(error instanceof ApiError)) return { status: 'failed', errorCode: 'internal_error' };
  const isRefused = error.status < 500 && error.code !== 'storage_limit_reached';
  return { status: isRefused ? 'refused' : 'failed', errorCode: error.code };
}

/** Turns a complete resumable upload into a stored file, or records why it could not. */
export const processUploadJob: Job<{ uploadId: string }> = {
  name: 'process_upload',
  async runJob(dependencies, { uploadId }) {
    const { database, logger } = dependencies;
    const isProcessing = and(eq(uploads.id, uploadId), eq(uploads.status, 'processing'));
    const upload = await database.query.uploads.findFirst({ where: isProcessing });
    if (!upload) return;
    try {
      await storeFile(dependencies, {
        ...upload,
        receiveContent: (path) => copyPartialFile(dependencies, upload, path),
      });
    } catch (error) {
      const failure = describeFailure(error);
      if (!(error instanceof ApiError) || error.status >= 500) {
        logger.error({ error }, 'upload processing failed');
      }
      await database.update(uploads).set(failure).where(isProcessing);
      await deletePartialFilesJob.runJob(dependencies, {});
    }
  },
};
