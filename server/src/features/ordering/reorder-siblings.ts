import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { materials, modules } from '../../db/schema/courses.ts';
import type { portfolioSections } from '../../db/schema/portfolios.ts';
import { applyOrder } from './ordering.rules.ts';

/** Renumbers the rows that match `isSibling` from 0. The caller holds a lock on their parent. */
export async function reorderSiblings(
  transaction: Transaction,
  table: typeof modules | typeof materials | typeof portfolioSections,
  isSibling: SQL,
  requestedIds: string[],
): Promise<void> {
  const siblings = await transaction
    .select({ id: table.id })
    .from(table)
    .where(isSibling)
    .orderBy(table.order);
  const currentIds = siblings.map(({ id }) => id);
  const orderedIds = applyOrder(currentIds, requestedIds);
  await transaction
    .update(table)
    .set({ order: sql`array_position(${sql.param(orderedIds)}::uuid[], ${table.id}) - 1` })
    .where(isSibling);
}
