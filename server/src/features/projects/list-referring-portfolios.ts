import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { portfolioItems } from '../../db/schema/portfolios.ts';
import { workItems } from '../../db/schema/projects.ts';

/** The portfolios that lose an entry when the work items that match `itemCondition` are deleted. */
export async function listReferringPortfolios(
  transaction: Transaction,
  itemCondition: SQL,
): Promise<{ id: string; type: 'portfolio' }[]> {
  const rows = await transaction
    .selectDistinct({ id: portfolioItems.portfolioId })
    .from(portfolioItems)
    .innerJoin(workItems, eq(workItems.id, portfolioItems.itemId))
    .where(itemCondition);
  return rows.map(({ id }) => ({ id, type: 'portfolio' }));
}
