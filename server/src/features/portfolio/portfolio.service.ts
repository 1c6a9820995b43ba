import { and, eq, inArray, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { portfolioItems, portfolios } from '../../db/schema/portfolios.ts';
import { projects, workItems } from '../../db/schema/projects.ts';
import type { Dependencies } from '../../dependencies.ts';
import { workItemColumns } from '../projects/work-items.columns.ts';
import { buildItemsColumn, portfolioColumns } from './portfolio.columns.ts';
import { DEFAULT_PORTFOLIO_TITLE, selectItems } from './portfolio.rules.ts';
import type { Portfolio, UpdatePortfolioRequest } from './portfolio.schemas.ts';

const getPortfolioQuery = definePreparedQuery((database) =>
  database
    .select({ ...portfolioColumns, items: buildItemsColumn(workItemColumns) })
    .from(portfolios)
    .where(eq(portfolios.ownerId, sql.placeholder('ownerId')))
    .prepare('get_portfolio'),
);

/** A student's portfolio is created when it is first read or changed. */
export async function getPortfolio(
  { database, clock }: Dependencies,
  ownerId: string,
): Promise<Portfolio> {
  const query = getPortfolioQuery(database);
  const [portfolio] = await query.execute({ ownerId });
  if (portfolio) return portfolio;

  const [createdRow] = await database
    .insert(portfolios)
    .values({ ownerId, title: DEFAULT_PORTFOLIO_TITLE, updatedAt: clock.now() })
    .onConflictDoNothing()
    .returning();
  if (createdRow) return { ...createdRow, itemIds: [], items: [] };
  return getOnlyRow(await query.execute({ ownerId }));
}

async function replaceItems(
  transaction: Transaction,
  { id: portfolioId, ownerId }: Pick<Portfolio, 'id' | 'ownerId'>,
  itemIds: string[],
): Promise<void> {
  // Deleting an item locks its project first, so no item is deleted between here and the insert.
  await transaction
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.ownerId, ownerId))
    .for('share');
  const ownItems = await transaction
    .select({ id: workItems.id })
    .from(workItems)
    .where(and(eq(workItems.ownerId, ownerId), inArray(workItems.id, itemIds)));
  const rows = selectItems(ownItems, itemIds).map(({ id }, order) => ({
    portfolioId,
    itemId: id,
    order,
  }));

  await transaction.delete(portfolioItems).where(eq(portfolioItems.portfolioId, portfolioId));
  if (rows.length > 0) await transaction.insert(portfolioItems).values(rows);
}

export async function updatePortfolio(
  dependencies: Dependencies,
  ownerId: string,
  { itemIds, ...fields }: UpdatePortfolioRequest,
): Promise<Portfolio> {
  const changes = { ...fields, updatedAt: dependencies.clock.now() };
  await dependencies.database.transaction(async (transaction) => {
    const rows = await transaction
      .insert(portfolios)
      .values({ ownerId, title: DEFAULT_PORTFOLIO_TITLE, ...changes })
      .onConflictDoUpdate({ target: portfolios.ownerId, set: changes })
      .returning();
    if (itemIds) await replaceItems(transaction, getOnlyRow(rows), itemIds);
  });
  return getPortfolio(dependencies, ownerId);
}
