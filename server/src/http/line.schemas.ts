import { z } from 'zod';
import { createTextSchema } from './common.schemas.ts';
import { normalizeLine, type Limits } from './validation.rules.ts';

/** Unicode normalization takes quadratic time on a long run of combining marks. */
const RAW_LENGTH_FACTOR = 10;

/** A title or label. Pasted line breaks and non-breaking spaces become single spaces. */
export function createLineSchema(limits: Limits): z.ZodType<string, string> {
  return z
    .string()
    .max(limits.max * RAW_LENGTH_FACTOR, {
      abort: true,
      error: `expected at most ${limits.max} characters`,
    })
    .overwrite(normalizeLine)
    .meta({ minLength: limits.min, maxLength: limits.max })
    .pipe(createTextSchema(limits));
}
