import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { parseInput } from '../../http/parse-input.ts';
import {
  respondInHandler,
  respondWithCreated,
  respondWithNoContent,
} from '../../http/responders.ts';
import { getReadableFile } from './file-access.service.ts';
import { deleteUnattachedFile } from './file-references.service.ts';
import {
  binarySchema,
  captionTrackSchema,
  downloadQuerySchema,
  fileParamsSchema,
  pdfTextSchema,
  storedFileSchema,
  uploadHeadersSchema,
  uploadQuerySchema,
} from './files.schemas.ts';
import { getDeclaredBytes, receiveUpload } from './receive-upload.ts';
import { sendFileVariant } from './send-file-variant.ts';
import { uploadFile } from './uploads.service.ts';

const binaryContent = { 'application/octet-stream': { schema: binarySchema } };

export const fileRoutes = [
  defineRoute({
    operationId: 'uploadFile',
    summary: 'Upload a file; the purposes cover, material and captions are for staff',
    method: 'post',
    path: '/files',
    access: 'user',
    query: uploadQuerySchema,
    responder: respondWithCreated(storedFileSchema),
    openApi: {
      requestParams: { query: uploadQuerySchema, header: uploadHeadersSchema },
      requestBody: {
        required: true,
        content: { 'multipart/form-data': { schema: z.object({ file: binarySchema }) } },
      },
    },
    handler(dependencies, { user, query, request, response }) {
      // Like an error, the response to a repeated upload is sent before the request body ends.
      response.setHeader('Connection', 'keep-alive');
      const { 'Idempotency-Key': idempotencyKey } = parseInput(uploadHeadersSchema, {
        'Idempotency-Key': request.get('Idempotency-Key'),
      });
      return uploadFile(dependencies, user, {
        ...query,
        idempotencyKey,
        sizeBytes: getDeclaredBytes(request, query.purpose),
        receiveContent: (path) => receiveUpload(request, response, query.purpose, path),
      });
    },
  }),

  defineRoute({
    operationId: 'downloadFile',
    summary: 'Download a file, with support for Range and If-Range',
    method: 'get',
    path: '/files/:key',
    access: 'optional',
    params: fileParamsSchema,
    query: downloadQuerySchema,
    responder: respondInHandler({
      200: {
        description: 'The whole variant',
        content: {
          ...binaryContent,
          'application/json': { schema: z.union([pdfTextSchema, captionTrackSchema]) },
        },
      },
      206: { description: 'The requested range', content: binaryContent },
      304: { description: 'If-None-Match has the current ETag' },
      412: { description: 'If-Match does not have the current ETag' },
      416: { description: 'The range starts after the end of the file' },
    }),
    async handler(dependencies, { user, params, query, response }) {
      const file = await getReadableFile(dependencies, user, params.key);
      await sendFileVariant(dependencies, response, file, query.variant);
    },
  }),

  defineRoute({
    operationId: 'deleteFile',
    summary: 'Delete an own file that no record refers to, or cancel its upload',
    method: 'delete',
    path: '/files/:key',
    access: 'user',
    params: fileParamsSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, params }) =>
      deleteUnattachedFile(dependencies, user.id, params.key),
  }),
];
