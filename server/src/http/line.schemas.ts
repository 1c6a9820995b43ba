import { z } from 'zod';
import { createTextSchema } from './common.schemas.ts';
import { normalizeLine, type Limits } from './validation.rules.ts';

/** A title or label. Pasted line breaks and non-breaking spaces become single spaces. */
export function createLineSchema(limits: Limits): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(normalizeLine)
    .meta({ minLength: limits.min, maxLength: limits.max })
    .pipe(createTextSchema(limits));
}
