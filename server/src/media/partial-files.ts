import { mkdirSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { basename, join, resolve } from 'node:path';
import { FileStore } from '@tus/file-store';
import { ERRORS, Server, Upload } from '@tus/server';
import { ApiError } from '../http/api-error.ts';
import type { ErrorCode } from '../http/error.rules.ts';

/** The bytes that resumable uploads have sent so far, in one file for each upload `id`. */
export interface PartialFiles {
  getPath(id: string): string;
  /** Creates the file if it does not exist, and returns the number of bytes that it holds. */
  openFile(id: string, sizeBytes: number): Promise<number>;
  /** Answers a tus PATCH, whose path ends with the `id`. An interrupted body is kept. */
  appendChunk(request: IncomingMessage, response: ServerResponse): Promise<void>;
  deleteFile(id: string): Promise<void>;
  listIds(): Promise<string[]>;
}

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = {
  400: 'invalid_input',
  404: 'not_found',
  409: 'upload_offset_mismatch',
  410: 'not_found',
  413: 'body_too_large',
};

function convertTusError(error: Error | { status_code: number; body: string }): Error {
  if (!('status_code' in error)) return error;
  const code = ERROR_CODES_BY_STATUS[error.status_code] ?? 'internal_error';
  return new ApiError(code, error.body.trim());
}

export function createPartialFiles(mediaDirectory: string): PartialFiles {
  const directory = resolve(mediaDirectory, 'partial');
  mkdirSync(directory, { recursive: true });
  const datastore = new FileStore({ directory });
  // The lock is per process. A stalled request on another instance can only write the same bytes
  // to the same offsets.
  const server = new Server({
    path: '/uploads',
    datastore,
    getFileIdFromRequest: ({ url }) => basename(new URL(url).pathname),
    // Express's middleware sets the CORS headers and sends the errors.
    allowedOrigins: () => false,
    onResponseError: (_request, error) => Promise.reject(convertTusError(error)),
  });

  return {
    getPath: (id) => join(directory, id),
    async openFile(id, size) {
      const upload = await datastore.getUpload(id).catch((error: unknown) => {
        if (error !== ERRORS.FILE_NOT_FOUND && error !== ERRORS.FILE_NO_LONGER_EXISTS) throw error;
        return datastore.create(new Upload({ id, size, offset: 0 }));
      });
      return upload.offset;
    },
    appendChunk: (request, response) => server.handle(request, response),
    async deleteFile(id) {
      // `datastore.remove` rejects when the data file or its metadata file is already deleted.
      for (const name of [id, `${id}.json`]) await rm(join(directory, name), { force: true });
    },
    async listIds() {
      return [...new Set((await readdir(directory)).map((name) => basename(name, '.json')))];
    },
  };
}
