import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { idSchema } from './common.schemas.ts';

/** The id in a first page's sort key, so that it uses the same prepared statement as the rest. */
export const NIL_ID = '00000000-0000-0000-0000-000000000000';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createLimitSchema(maxPageSize: number): z.ZodType<number> {
  return z.coerce.number().int().min(1).max(maxPageSize).default(50);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: createLimitSchema(100),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

/** A `Date` in a sort key. PostgreSQL refuses the year 0 and a long fraction of a second. */
export const cursorTimestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => timestamp >= '0001');

export const timestampSortKeySchema = z.tuple([cursorTimestampSchema, idSchema]);

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `limit + 1` rows. The cursor is the sort key of the last item. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown[],
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}

export function parseCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'cursor is not a nextCursor value of this route', {
      fieldErrors: { cursor: 'invalid' },
    });
  }
}
