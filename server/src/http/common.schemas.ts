import { z } from 'zod';
import { FIELD_ERROR_CODES, STATUS_BY_ERROR_CODE, type ErrorCode } from './error.rules.ts';

export const idSchema = z.guid().toLowerCase().meta({ format: 'uuid' });
export const idParamsSchema = z.object({ id: idSchema });

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date()
  .refine((date) => date >= '1900' && date < '3000', 'expected a year from 1900 to 2999');

/** A timestamp in a response: handlers return a `Date`, which JSON writes as ISO 8601 in UTC. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

/** Trimmed text without NUL, which PostgreSQL cannot store. Oversized text skips later checks. */
export function createTextSchema({ min = 0, max }: { min?: number; max: number }): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max, { abort: true })
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character');
}

/** Text for a nullable column: an empty string is stored as null. */
export function createOptionalTextSchema(limits: {
  max: number;
}): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return createTextSchema(limits)
    .nullable()
    .overwrite((text) => text || null)
    .optional();
}

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    fieldErrors: z.record(z.string(), z.enum(FIELD_ERROR_CODES).or(errorCodeSchema)).optional(),
    currentRecord: z
      .record(z.string(), z.unknown())
      .optional()
      .meta({ description: 'The stored record, with code `edit_conflict`' }),
  })
  .meta({ id: 'ErrorResponse' });

/** Zod checks each element before the length, so an oversized list is truncated first. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  { min = 0, max }: { min?: number; max: number },
): z.ZodType<Item[], Item[]> {
  return z.preprocess(
    (value: Item[]) => (Array.isArray(value) ? value.slice(0, max + 1) : value),
    z.array(itemSchema).min(min).max(max),
  );
}

export function createIdListSchema(maxLength: number): z.ZodType<string[]> {
  return createListSchema(idSchema, { max: maxLength });
}
