import { and, desc, eq, like, sql } from 'drizzle-orm';
import { portfolios } from '../../db/schema/portfolios.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import {
  buildPage,
  parseCursor,
  timestampSortKeySchema,
  type Page,
} from '../../http/pagination.ts';
import { workItemColumns } from '../projects/work-items.columns.ts';
import { buildSearchPatterns } from '../search/search-patterns.ts';
import { buildItemsColumn, layoutColumns, portfolioColumns } from './portfolio.columns.ts';
import { PREVIEW_ITEM_COUNT } from './portfolio.rules.ts';
import {
  type PortfolioQuery,
  type PortfolioSummary,
  type SharedPortfolio,
} from './portfolio.schemas.ts';

// Projects are private, so staff get neither an item's project nor its position in it.
const { projectId, order, ...sharedItemColumns } = workItemColumns;

const sharedColumns = {
  ...portfolioColumns,
  owner: {
    fullName: users.fullName,
    photoKey: users.photoKey,
    programmeInterest: users.programmeInterest,
  },
};

const isShared = eq(portfolios.visibility, 'institute');

export async function listSharedPortfolios(
  { database }: Dependencies,
  { q, cursor, limit }: PortfolioQuery,
): Promise<Page<PortfolioSummary>> {
  const sortKey = parseCursor(cursor, timestampSortKeySchema);
  const rows = await database
    .select({
      ...sharedColumns,
      previewItems: buildItemsColumn(sharedItemColumns, PREVIEW_ITEM_COUNT),
    })
    .from(portfolios)
    .innerJoin(users, eq(users.id, portfolios.ownerId))
    .where(
      and(
        isShared,
        ...buildSearchPatterns(q).map((pattern) => like(users.searchText, pattern)),
        sortKey &&
          sql`(${portfolios.updatedAt}, ${portfolios.id}) < (${new Date(sortKey[0])}, ${sortKey[1]})`,
      ),
    )
    .orderBy(desc(portfolios.updatedAt), desc(portfolios.id))
    .limit(limit + 1);
  return buildPage(rows, limit, ({ updatedAt, id }) => [updatedAt, id]);
}

/** A private portfolio is a 404, like one that does not exist. */
export async function getSharedPortfolio(
  { database }: Dependencies,
  ownerId: string,
): Promise<SharedPortfolio> {
  const [portfolio] = await database
    .select({ ...sharedColumns, ...layoutColumns, items: buildItemsColumn(sharedItemColumns) })
    .from(portfolios)
    .innerJoin(users, eq(users.id, portfolios.ownerId))
    .where(and(isShared, eq(portfolios.ownerId, ownerId)));
  return requireRecord(portfolio, 'shared portfolio of user', ownerId);
}
