import { eq } from 'drizzle-orm';
import { portfolioItems } from '../../db/schema/portfolios.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import { checkExpectedValues } from '../../http/conflicts.ts';
import { applyOrder } from '../ordering/ordering.rules.ts';
import { getItemSettings, type ItemSettings } from './portfolio.rules.ts';
import {
  updateItemSettingsSchema,
  type Portfolio,
  type UpdatePortfolioItemRequest,
} from './portfolio.schemas.ts';
import { changePortfolio, lockPortfolio } from './portfolio.service.ts';

export function addPortfolioItems(
  dependencies: Dependencies,
  ownerId: string,
  addedIds: string[],
): Promise<Portfolio> {
  return changePortfolio(dependencies, ownerId, ({ itemIds }) => ({
    itemIds: [...itemIds, ...addedIds],
  }));
}

export async function removePortfolioItem(
  dependencies: Dependencies,
  ownerId: string,
  itemId: string,
): Promise<void> {
  await changePortfolio(dependencies, ownerId, ({ itemIds }) => ({
    itemIds: itemIds.filter((id) => id !== itemId),
  }));
}

export function reorderPortfolioItems(
  dependencies: Dependencies,
  ownerId: string,
  requestedIds: string[],
): Promise<Portfolio> {
  return changePortfolio(dependencies, ownerId, ({ itemIds }) => ({
    itemIds: applyOrder(itemIds, requestedIds),
  }));
}

export function updateItemSettings(
  { database, clock }: Dependencies,
  ownerId: string,
  itemId: string,
  request: UpdatePortfolioItemRequest,
): Promise<ItemSettings> {
  return database.transaction(async (transaction) => {
    const portfolio = await lockPortfolio(transaction, ownerId, clock.now());
    const item = portfolio.items.find(({ id }) => id === itemId);
    const pageCount = requireRecord(item, 'portfolio item', itemId).pageCount ?? 1;
    const storedSettings = getItemSettings(portfolio, itemId);
    const changes = checkExpectedValues(storedSettings, request, updateItemSettingsSchema);
    const { id, ...settings } = { ...storedSettings, ...changes };

    const { sectionId } = settings;
    if (sectionId && !portfolio.sections.some((section) => section.id === sectionId)) {
      throw new ApiError('not_found', `portfolio section ${sectionId} does not exist`, {
        fieldErrors: { sectionId: 'not_found' },
      });
    }
    if (Math.max(...settings.pageNumbers) > pageCount) {
      throw new ApiError('invalid_input', `pageNumbers exceed pageCount ${pageCount}`, {
        fieldErrors: { pageNumbers: 'too_big' },
      });
    }

    await transaction.update(portfolioItems).set(settings).where(eq(portfolioItems.itemId, id));
    return { id, ...settings };
  });
}
