import type { Portfolio, SharedPortfolio, UpdatePortfolioRequest } from '@/services/generated/api';
import { applyOrder } from '@server/features/ordering/ordering.rules';
import {
  DEFAULT_PORTFOLIO_TITLE,
  getItemSettings,
  PREVIEW_ITEM_COUNT,
  selectItems,
} from '@server/features/portfolio/portfolio.rules';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import { ApiError, requireRecord } from '@server/http/api-error';
import type { FakeDatabase, PortfolioRow } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { formatWorkItem } from './work-items';

export function getOrCreatePortfolio({ portfolios }: FakeDatabase, ownerId: string): PortfolioRow {
  return (
    portfolios.findRow({ ownerId }) ??
    portfolios.insertRow({
      ownerId,
      title: DEFAULT_PORTFOLIO_TITLE,
      bio: null,
      visibility: 'private',
      theme: 'editorial',
      orientation: 'landscape',
      coverItemId: null,
      contactEmail: null,
      contactPhone: null,
      contactUrl: null,
      sections: [],
      itemIds: [],
      itemSettings: [],
      updatedAt: new Date().toISOString(),
    })
  );
}

function formatPortfolio(database: FakeDatabase, row: PortfolioRow): Portfolio {
  const itemRows = selectItems(database.workItems.listRows({ ownerId: row.ownerId }), row.itemIds);
  return {
    ...row,
    itemIds: itemRows.map(({ id }) => id),
    items: itemRows.map((itemRow) => formatWorkItem(database, itemRow)),
  };
}

function formatSharedPortfolio(database: FakeDatabase, row: PortfolioRow): SharedPortfolio {
  const { fullName, photoKey, programmeInterest } = database.users.getRow(row.ownerId);
  const { items, ...portfolio } = formatPortfolio(database, row);
  return {
    ...portfolio,
    owner: { fullName, photoKey, programmeInterest },
    items: items.map(({ projectId, order, ...item }) => item),
  };
}

export function updatePortfolio(
  database: FakeDatabase,
  ownerId: string,
  changes: UpdatePortfolioRequest & Partial<Pick<Portfolio, 'sections' | 'itemSettings'>>,
): Portfolio {
  const { id } = getOrCreatePortfolio(database, ownerId);
  const updatedAt = new Date().toISOString();
  return formatPortfolio(database, database.portfolios.updateRow(id, { ...changes, updatedAt }));
}

function changeItemIds(
  database: FakeDatabase,
  ownerId: string,
  getItemIds: (itemIds: string[]) => string[],
): Portfolio {
  const portfolio = getOrCreatePortfolio(database, ownerId);
  const itemIds = getItemIds(portfolio.itemIds);
  const itemSettings = selectItems(portfolio.itemSettings, itemIds);
  const items = selectItems(database.workItems.listRows({ ownerId }), itemIds);
  return updatePortfolio(database, ownerId, { itemIds: items.map(({ id }) => id), itemSettings });
}

export const portfolioRoutes = [
  defineRoute('GET /portfolio', (database, { user }) =>
    formatPortfolio(database, getOrCreatePortfolio(database, user.id)),
  ),

  defineRoute('PATCH /portfolio', (database, { user, body }) =>
    updatePortfolio(database, user.id, body),
  ),

  defineRoute('POST /portfolio/items', (database, { user, body }) =>
    changeItemIds(database, user.id, (itemIds) => [...itemIds, ...body.itemIds]),
  ),

  defineRoute(
    'PATCH /portfolio/items/{id}',
    (database, { user, params: { id }, body: { expectedValues, ...changes } }) => {
      const portfolio = formatPortfolio(database, getOrCreatePortfolio(database, user.id));
      requireRecord(selectItems(portfolio.items, [id])[0], 'portfolio item', id);
      if (changes.sectionId && !portfolio.sections.some(({ id }) => id === changes.sectionId))
        throw new ApiError('not_found', `section ${changes.sectionId} does not exist`, {
          fieldErrors: { sectionId: 'not_found' },
        });
      const settings = { ...getItemSettings(portfolio, id), ...changes };
      const otherSettings = portfolio.itemSettings.filter((entry) => entry.id !== id);
      updatePortfolio(database, user.id, { itemSettings: [...otherSettings, settings] });
      return settings;
    },
  ),

  defineRoute('DELETE /portfolio/items/{id}', (database, { user, params }) => {
    changeItemIds(database, user.id, (itemIds) => itemIds.filter((id) => id !== params.id));
  }),

  defineRoute('PUT /portfolio/items/order', (database, { user, body }) =>
    changeItemIds(database, user.id, (itemIds) => applyOrder(itemIds, body.ids)),
  ),

  // The body is a PDF header followed by the title and the captions, one per line.
  defineRoute('GET /portfolio/export', (database, { user }) => {
    const { title, items } = formatPortfolio(database, getOrCreatePortfolio(database, user.id));
    const lines = ['%PDF-1.7', title, ...items.map(({ caption }) => caption)];
    return new Response(lines.join('\n'), { headers: { 'Content-Type': 'application/pdf' } });
  }),

  defineRoute(
    'GET /files/{key}/pages/{pageNumber}',
    (_database, { params }) =>
      new Response(`page ${params.pageNumber}`, { headers: { 'Content-Type': 'image/jpeg' } }),
  ),

  defineRoute('GET /portfolio/unprintable-texts', () => ({ items: [] })),

  defineRoute('GET /portfolios', (database, { query }) => {
    const summaries = database.portfolios
      .listRows({ visibility: 'institute' })
      .filter(({ ownerId }) => {
        const { fullName, email } = database.users.getRow(ownerId);
        return matchesSearchQuery(`${fullName} ${email}`, query.q ?? '');
      })
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
      .map((row) => formatSharedPortfolio(database, row))
      .map(({ items, ...summary }) => ({
        ...summary,
        previewItems: items.slice(0, PREVIEW_ITEM_COUNT),
      }));
    return paginateItems(summaries, query);
  }),

  defineRoute('GET /portfolios/{ownerId}', (database, { params: { ownerId } }) => {
    const row = database.portfolios.findRow({ ownerId, visibility: 'institute' });
    return formatSharedPortfolio(database, requireRecord(row, 'portfolio of user', ownerId));
  }),
];
