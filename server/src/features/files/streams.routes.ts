import { readBearerToken } from '../../http/authenticate.ts';
import { defineRoute } from '../../http/define-route.ts';
import { respondInHandler, respondWithJson } from '../../http/responders.ts';
import { binarySchema, fileParamsSchema } from './files.schemas.ts';
import { sendFileVariant } from './send-file-variant.ts';
import { streamTokenSchema } from './streams.schemas.ts';
import { createStreamToken, getStreamedFile } from './streams.service.ts';

const videoContent = { 'video/mp4': { schema: binarySchema } };

export const streamRoutes = [
  defineRoute({
    operationId: 'createStreamToken',
    summary: 'Create a token that streams one file until it expires or its session ends',
    method: 'post',
    path: '/files/:key/stream-token',
    access: 'user',
    params: fileParamsSchema,
    responder: respondWithJson(streamTokenSchema),
    handler: (dependencies, { user, params }) => createStreamToken(dependencies, user, params.key),
  }),

  defineRoute({
    operationId: 'streamFile',
    summary: 'Stream a file, with its stream token as the bearer token',
    method: 'get',
    path: '/files/:key/stream',
    access: 'public',
    params: fileParamsSchema,
    responder: respondInHandler({
      200: { description: 'The whole file', content: videoContent },
      206: { description: 'The requested range', content: videoContent },
      416: { description: 'The range starts after the end of the file' },
    }),
    async handler(dependencies, { params, request, response }) {
      const file = await getStreamedFile(dependencies, readBearerToken(request) ?? '', params.key);
      await sendFileVariant(dependencies, response, file, 'original');
    },
  }),
];
