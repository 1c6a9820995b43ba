import type { z } from 'zod';
import type { ZodOpenApiRequestBodyObject, ZodOpenApiResponseObject } from 'zod-openapi';

export function describePage(description: string): ZodOpenApiResponseObject {
  return { description, content: { 'text/html': {} } };
}

export function describeFormOrJsonBody(schema: z.ZodType): ZodOpenApiRequestBodyObject {
  const content = {
    'application/x-www-form-urlencoded': { schema },
    'application/json': { schema },
  };
  return { required: true, content };
}
