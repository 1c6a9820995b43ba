import { eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { buildJsonObject } from '../../db/json-object.ts';
import { files } from '../../db/schema/files.ts';
import { portfolioItems, portfolios } from '../../db/schema/portfolios.ts';
import { workItems } from '../../db/schema/projects.ts';
import { subquery } from '../../db/subquery.ts';
import { PORTFOLIO_LIMITS } from './portfolio.rules.ts';

function buildItemArray<Element>(element: SQL, limit: number): SQL<Element[]> {
  const elements = subquery
    .select({ element })
    .from(portfolioItems)
    .innerJoin(workItems, eq(workItems.id, portfolioItems.itemId))
    .innerJoin(files, eq(files.key, workItems.fileKey))
    .where(eq(portfolioItems.portfolioId, portfolios.id))
    .orderBy(portfolioItems.order)
    .limit(limit);
  return sql`to_json(array${elements})`;
}

/** The first `limit` items of the selected portfolio, from `columns` of `work_items` and `files`. */
export function buildItemsColumn<Item>(
  columns: Record<keyof Item, Column>,
  limit: number = PORTFOLIO_LIMITS.itemCount.max,
): SQL<Item[]> {
  return buildItemArray(buildJsonObject(columns), limit);
}

export const portfolioColumns = {
  ...getTableColumns(portfolios),
  itemIds: buildItemArray<string>(sql`${workItems.id}`, PORTFOLIO_LIMITS.itemCount.max),
};
