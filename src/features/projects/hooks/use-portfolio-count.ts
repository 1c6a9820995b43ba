import { usePortfolio } from '@/queries/portfolio/portfolio';
import type { WorkItem } from '@/services/generated/api';

/** How many of `items` are in the student's portfolio. */
export function usePortfolioCount(items: WorkItem[]): number {
  const itemIds = usePortfolio().data?.itemIds ?? [];
  return items.filter(({ id }) => itemIds.includes(id)).length;
}

/** The portfolio's id if it shows one of `items`, for the `expectedChildIds` of their deletion. */
export function useReferringPortfolioIds(items: WorkItem[]): string[] {
  const portfolioId = usePortfolio().data?.id;
  return usePortfolioCount(items) > 0 && portfolioId ? [portfolioId] : [];
}
