import { randomUUID } from 'node:crypto';
import { ApiError } from '@server/http/api-error';
import { authenticateRequest } from '../auth-sessions';
import type { FakeDatabase } from '../database';
import { Created, definePublicRoute, defineRoute } from '../define-route';
import { Table } from '../table';
import { createFileResponse } from './file-response';
import { storeFile } from './file-storage';
import { uploadRoutes } from './uploads';

function isFileAttached(database: FakeDatabase, fileKey: string): boolean {
  return Object.values(database)
    .filter((table) => table instanceof Table)
    .some(
      (table) => table !== database.files && JSON.stringify(table.listRows()).includes(fileKey),
    );
}

export const fileRoutes = [
  ...uploadRoutes,

  defineRoute('POST /files', async (database, { query: { fileKey }, body }) => {
    const bytes = new Uint8Array(await new Blob([body.file]).arrayBuffer());
    const storedFile = database.files.findRow({ id: fileKey })?.metadata;
    return storedFile ?? new Created(storeFile(database, bytes, { fileKey }));
  }),

  definePublicRoute('GET /files/{key}', (database, { params: { key }, query, headers }) => {
    if (!database.courses.findRow({ coverKey: key })) authenticateRequest(database, headers);
    const file = database.files.findRow({ id: key });
    if (!file) throw new ApiError('file_not_found', `file ${key} does not exist`);
    return createFileResponse(database, file, query.variant ?? 'original', headers);
  }),

  defineRoute('POST /files/{key}/stream-token', () => ({
    streamToken: randomUUID(),
    expiresIn: 43_200,
  })),

  defineRoute('DELETE /files/{key}', (database, { params: { key } }) => {
    if (isFileAttached(database, key))
      throw new ApiError('file_in_use', `a record refers to file ${key}`);
    database.files.deleteRows({ id: key });
  }),
];
