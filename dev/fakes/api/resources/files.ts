import { createFileTooLargeError, createFileTypeError } from '@server/features/files/file-errors';
import {
  getMaxFileBytes,
  isStaffPurpose,
  type FilePurpose,
} from '@server/features/files/files.rules';
import { ApiError } from '@server/http/api-error';
import { createRecordOnce } from '../create-once';
import { createEmptyResponse, defineRoute } from '../define-route';
import { getOwnFile, getReadableFile, listFileReferences } from './file-access';
import { createFileResponse } from './file-response';
import { deleteStoredFile, getStoredMime, storeFile } from './file-storage';

export const fileRoutes = [
  defineRoute('POST', '/files', 'user', async (database, { user, query, headers, body }) => {
    const purpose = (query.purpose ?? 'work') as FilePurpose;
    if (isStaffPurpose(purpose) && user.role !== 'staff') {
      throw new ApiError('forbidden', `purpose ${purpose} requires role staff`);
    }
    const bytes = new Uint8Array(await new Blob([body.file]).arrayBuffer());
    const mime = getStoredMime(bytes);
    const maxBytes = getMaxFileBytes(purpose, mime);
    if (!maxBytes) throw createFileTypeError(purpose, mime);
    if (bytes.length > maxBytes) throw createFileTooLargeError(maxBytes);

    const owner = { uploaderId: user.id };
    const idempotencyKey = headers['idempotency-key'] ?? null;
    const earlierFile = idempotencyKey
      ? database.files.findRow({ ...owner, idempotencyKey })
      : null;
    return createRecordOnce(database.files, {
      id: query.fileKey ?? earlierFile?.id,
      owner,
      insertRow: (id) => storeFile(database, bytes, { ...owner, id, idempotencyKey }),
      formatRow: (row) => row.metadata,
    });
  }),

  defineRoute('GET', '/files/{key}', 'optional', (database, { user, params, query, headers }) => {
    const file = getReadableFile(database, user, params.key);
    return createFileResponse(database, file, query.variant ?? 'original', headers);
  }),

  defineRoute('DELETE', '/files/{key}', 'user', (database, { user, params }) => {
    const { id } = getOwnFile(database, user.id, params.key);
    if (listFileReferences(database, user, id).length > 0) {
      throw new ApiError('file_in_use', `a record refers to file ${id}`);
    }
    deleteStoredFile(database, id);
    return createEmptyResponse();
  }),
];
