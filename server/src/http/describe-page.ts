import type { z } from 'zod';
import type { ZodOpenApiRequestBodyObject, ZodOpenApiResponseObject } from 'zod-openapi';
import { respondInHandler, type Responder } from './responders.ts';

export function describePage(description: string): ZodOpenApiResponseObject {
  return { description, content: { 'text/html': {} } };
}

export function respondWithPage(description: string): Responder<void> {
  return respondInHandler({
    200: describePage(description),
    '4XX': describePage('A page that shows the error'),
  });
}

export function describeFormOrJsonBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  const content = {
    'application/x-www-form-urlencoded': { schema },
    'application/json': { schema },
  };
  return { required: true, content };
}
