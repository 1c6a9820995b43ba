import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  buildPage,
  parseCursor,
  timestampSortKeySchema,
  type Page,
  type PageQuery,
} from './pagination.ts';

/**
 * Pages rows that `selectRows` orders by `createdAt` and `id`. The oldest come first, so that a new
 * row changes only the last page's ETag.
 */
export async function selectPageInCreationOrder<Row extends { createdAt: Date; id: string }>(
  table: { createdAt: Column; id: Column },
  { cursor, limit }: PageQuery,
  selectRows: (isAfterCursor: SQL | undefined, rowLimit: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const afterKey = parseCursor(cursor, timestampSortKeySchema);
  const isAfterCursor = afterKey && sql`(${table.createdAt}, ${table.id}) > ${afterKey}`;
  const rows = await selectRows(isAfterCursor, limit + 1);
  return buildPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
