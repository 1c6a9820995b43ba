import { and, eq, inArray, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { portfolioItems, portfolios } from '../../db/schema/portfolios.ts';
import { projects, workItems } from '../../db/schema/projects.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { workItemColumns } from '../projects/work-items.columns.ts';
import { buildItemsColumn, layoutColumns } from './portfolio.columns.ts';
import {
  DEFAULT_PORTFOLIO_TITLE,
  getItemSettings,
  PORTFOLIO_LIMITS,
  selectItems,
} from './portfolio.rules.ts';
import {
  updatePortfolioSchema,
  type Portfolio,
  type UpdatePortfolioRequest,
} from './portfolio.schemas.ts';

const ownerColumns = { ...layoutColumns, items: buildItemsColumn(workItemColumns) };

const getPortfolioQuery = definePreparedQuery((database) =>
  database
    .select(ownerColumns)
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
  if (createdRow) return { ...createdRow, sections: [], itemIds: [], itemSettings: [], items: [] };
  return getOnlyRow(await query.execute({ ownerId }));
}

async function replaceItems(
  transaction: Transaction,
  portfolio: Portfolio,
  itemIds: string[],
): Promise<void> {
  const { id: portfolioId, ownerId } = portfolio;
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
  const rows = selectItems(ownItems, itemIds).map((item, order) => {
    const { id: itemId, ...settings } = getItemSettings(portfolio, item.id);
    return { ...settings, portfolioId, itemId, order };
  });
  const { max } = PORTFOLIO_LIMITS.itemCount;
  if (rows.length > max) {
    throw new ApiError('portfolio_full', `item count ${rows.length} exceeds the limit of ${max}`);
  }

  await transaction.delete(portfolioItems).where(eq(portfolioItems.portfolioId, portfolioId));
  if (rows.length > 0) await transaction.insert(portfolioItems).values(rows);
}

/** Making a portfolio private is unconditional: only the request's other changes are checked. */
function omitPrivacyConditions(request: UpdatePortfolioRequest): UpdatePortfolioRequest {
  const { visibility, expectedValues = {}, ...changes } = request;
  if (visibility !== 'private') return request;
  const entries = Object.entries(expectedValues).filter(([field]) => field in changes);
  return { ...request, expectedValues: Object.fromEntries(entries) };
}

/** Locks the student's portfolio, which it creates if needed, and sets its `updatedAt`. */
export async function lockPortfolio(
  transaction: Transaction,
  ownerId: string,
  updatedAt: Date,
): Promise<Portfolio> {
  const isOwned = eq(portfolios.ownerId, ownerId);
  await transaction
    .insert(portfolios)
    .values({ ownerId, title: DEFAULT_PORTFOLIO_TITLE, updatedAt })
    .onConflictDoUpdate({ target: portfolios.ownerId, set: { ownerId } });
  const rows = await transaction.select(ownerColumns).from(portfolios).where(isOwned);
  await transaction.update(portfolios).set({ updatedAt }).where(isOwned);
  return getOnlyRow(rows);
}

/** Calls `getChanges` with the locked portfolio, and stores its result. */
export async function changePortfolio(
  dependencies: Dependencies,
  ownerId: string,
  getChanges: (portfolio: Portfolio) => Omit<UpdatePortfolioRequest, 'expectedValues'>,
): Promise<Portfolio> {
  await dependencies.database.transaction(async (transaction) => {
    const portfolio = await lockPortfolio(transaction, ownerId, dependencies.clock.now());
    const { itemIds, ...fields } = getChanges(portfolio);
    if (Object.keys(fields).length > 0) {
      await transaction.update(portfolios).set(fields).where(eq(portfolios.id, portfolio.id));
    }
    if (itemIds) await replaceItems(transaction, portfolio, itemIds);
  });
  return getPortfolio(dependencies, ownerId);
}

export function updatePortfolio(
  dependencies: Dependencies,
  ownerId: string,
  request: UpdatePortfolioRequest,
): Promise<Portfolio> {
  return changePortfolio(dependencies, ownerId, (portfolio) =>
    checkExpectedValues(portfolio, omitPrivacyConditions(request), updatePortfolioSchema),
  );
}
