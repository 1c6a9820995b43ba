import { sql, type Column, type SQL } from 'drizzle-orm';

/** Drizzle throws on an empty `set`. Assigning `id` to itself makes an empty PATCH valid. */
export function buildUpdateValues<Changes extends object>(
  id: string,
  changes: Changes,
): Changes & { id: string } {
  return { ...changes, id };
}

/** The `order` that appends a row to its siblings. The caller holds a lock on their parent. */
export function buildNextOrder(orderColumn: Column, isSibling: SQL): SQL<number> {
  return sql`(select coalesce(max(${orderColumn}) + 1, 0) from ${orderColumn.table} where ${isSibling})`;
}
