import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import type { Access } from './authenticate.ts';
import { errorSchema } from './common.schemas.ts';
import type { Route } from './define-route.ts';
import { describeJson } from './responders.ts';

function describeSecurity(access: Access): ZodOpenApiOperationObject['security'] {
  if (access === 'public') return [];
  return access === 'optional' ? [{}, { bearer: [] }] : [{ bearer: [] }];
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: describeSecurity(route.access),
    'x-access': route.access,
    requestParams: {
      ...(route.params && { path: route.params as z.ZodObject }),
      ...(route.query && { query: route.query as z.ZodObject }),
    },
    requestBody: route.body && {
      required: route.method === 'patch' || !route.body.safeParse({}).success,
      content: { 'application/json': { schema: route.body } },
    },
    responses: { ...route.responder.responses, default: describeJson('Error', errorSchema) },
    ...route.openApi,
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Croquis API', version: '1.2.1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
