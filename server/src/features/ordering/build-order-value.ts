import { sql, type Column, type SQL } from 'drizzle-orm';
import { applyOrder } from './ordering.rules.ts';

/** The new `order` of each of `siblings`, which are in their current order and locked by their parent. */
export function buildOrderValue(
  idColumn: Column,
  siblings: { id: string }[],
  requestedIds: string[],
): SQL<number> {
  const orderedIds = applyOrder(
    siblings.map(({ id }) => id),
    requestedIds,
  );
  return sql`array_position(${sql.param(orderedIds)}::uuid[], ${idColumn}) - 1`;
}
