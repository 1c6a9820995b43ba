import { z } from 'zod';
import { createTextSchema } from '../../http/common.schemas.ts';
import { SEARCH_QUERY_LIMITS } from './search.rules.ts';

export const searchQuerySchema = createTextSchema(SEARCH_QUERY_LIMITS).default('');

/** An optional query parameter for which an empty value, as in `?discipline=`, filters nothing. */
export function createFilterSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z.preprocess((value) => value || undefined, valueSchema.optional()).optional();
}
