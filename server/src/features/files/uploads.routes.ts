import { idParamsSchema } from '../../http/common.schemas.ts';
import { defineRoute } from '../../http/define-route.ts';
import { parseInput } from '../../http/parse-input.ts';
import { respondInHandler, respondWithJson } from '../../http/responders.ts';
import { CHUNK_HEADERS } from './files.rules.ts';
import { binarySchema } from './files.schemas.ts';
import { assertUploadOwner, openUpload } from './resumable-uploads.service.ts';
import { getStorageUsage } from './storage-usage.service.ts';
import {
  chunkHeadersSchema,
  openUploadSchema,
  resumableUploadSchema,
  storageUsageSchema,
} from './uploads.schemas.ts';

export const uploadRoutes = [
  defineRoute({
    operationId: 'openUpload',
    summary: 'Start or resume an upload; repeat it after the last chunk until the file is stored',
    method: 'post',
    path: '/uploads',
    access: 'user',
    body: openUploadSchema,
    responder: respondWithJson(resumableUploadSchema),
    handler: (dependencies, { user, body }) => openUpload(dependencies, user, body),
  }),

  defineRoute({
    operationId: 'appendUploadChunk',
    summary: 'Append bytes to an upload, as a PATCH of the tus 1.0.0 protocol',
    method: 'patch',
    path: '/uploads/:id',
    access: 'user',
    params: idParamsSchema,
    responder: respondInHandler({ 204: { description: 'Upload-Offset has the new offset' } }),
    openApi: {
      requestParams: { path: idParamsSchema, header: chunkHeadersSchema },
      requestBody: {
        required: true,
        content: { [CHUNK_HEADERS['Content-Type']]: { schema: binarySchema } },
      },
    },
    async handler(dependencies, { user, params, request, response }) {
      parseInput(chunkHeadersSchema, request.headers);
      await assertUploadOwner(dependencies, user.id, params.id);
      await dependencies.partialFiles.appendChunk(request, response);
    },
  }),

  defineRoute({
    operationId: 'getStorageUsage',
    summary: "Get the size of the student's files, and its limit",
    method: 'get',
    path: '/me/storage',
    access: 'student',
    responder: respondWithJson(storageUsageSchema),
    handler: (dependencies, { user }) => getStorageUsage(dependencies, user.id),
  }),
];
