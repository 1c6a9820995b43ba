import { usePortfolio } from '@/queries/portfolio/portfolio';
import type { WorkItem } from '@/services/generated/api';

/** How many of `items` are in the student's portfolio. */
export function usePortfolioCount(items: WorkItem[]): number {
  const itemIds = usePortfolio().data?.itemIds ?? [];
  return items.filter(({ id }) => itemIds.includes(id)).length;
}
