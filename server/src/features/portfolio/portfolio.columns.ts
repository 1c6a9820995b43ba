import { eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { buildJsonArray, buildJsonObject, selectJsonObjects } from '../../db/json.ts';
import { files } from '../../db/schema/files.ts';
import { portfolioItems, portfolios, portfolioSections } from '../../db/schema/portfolios.ts';
import { workItems } from '../../db/schema/projects.ts';
import { subquery } from '../../db/subquery.ts';
import { PORTFOLIO_LIMITS } from './portfolio.rules.ts';

function buildItemArray<Element>(element: SQL<Element>, limit: number): SQL<Element[]> {
  const elements = subquery
    .select({ element })
    .from(portfolioItems)
    .innerJoin(workItems, eq(workItems.id, portfolioItems.itemId))
    .innerJoin(files, eq(files.key, workItems.fileKey))
    .where(eq(portfolioItems.portfolioId, portfolios.id))
    .orderBy(portfolioItems.order)
    .limit(limit);
  return buildJsonArray(elements);
}

/** The first `limit` items of the selected portfolio, from `columns` of `work_items` and `files`. */
export function buildItemsColumn<Fields extends Record<string, Column>>(
  columns: Fields,
  limit: number = PORTFOLIO_LIMITS.itemCount.max,
): SQL<SelectResultFields<Fields>[]> {
  return buildItemArray(buildJsonObject(columns), limit);
}

export const portfolioColumns = {
  ...getTableColumns(portfolios),
  itemIds: buildItemArray(sql<string>`${workItems.id}`, PORTFOLIO_LIMITS.itemCount.max),
};

export const sectionColumns = {
  id: portfolioSections.id,
  title: portfolioSections.title,
  description: portfolioSections.description,
};

const itemSettingsColumns = {
  id: portfolioItems.itemId,
  sectionId: portfolioItems.sectionId,
  hasOwnPage: portfolioItems.hasOwnPage,
  pageNumbers: portfolioItems.pageNumbers,
};

/** What the layout of the selected portfolio needs, besides its items. */
export const layoutColumns = {
  ...portfolioColumns,
  itemSettings: buildItemsColumn(itemSettingsColumns),
  sections: buildJsonArray(
    selectJsonObjects(sectionColumns)
      .from(portfolioSections)
      .where(eq(portfolioSections.portfolioId, portfolios.id))
      .orderBy(portfolioSections.order),
  ),
};
