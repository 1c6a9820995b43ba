import type { Dependencies } from '../../dependencies.ts';
import { applyOrder } from '../ordering/ordering.rules.ts';
import type { Portfolio } from './portfolio.schemas.ts';
import { changePortfolio } from './portfolio.service.ts';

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
