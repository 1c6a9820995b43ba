import { useCallback } from 'react';
import { createQueryKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { Portfolio, SharedPortfolio } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { groupItemsBySection, selectItems } from '@server/features/portfolio/portfolio.rules';
import { getRecoveryDelayMs } from '../core/background-fetching';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';
import { useProjects } from '../projects/projects';

export const PORTFOLIO_KEY = createQueryKey<Portfolio>('portfolio');

export function getCoverItemId({ items, coverItemId }: Portfolio): string | undefined {
  return (items.find(({ id }) => id === coverItemId) ?? items[0])?.id;
}

/** Puts `items` in the order of the pages. `itemIds` keeps the stored order. */
export function sortItemsBySection<Data extends Omit<SharedPortfolio, 'owner'>>(
  portfolio: Data,
): Data {
  return { ...portfolio, items: groupItemsBySection(portfolio).flatMap(({ items }) => items) };
}

/**
 * The student's portfolio. Its `items` come from the projects, so an item that is still uploading,
 * a new caption and a deletion all show at once.
 */
export function usePortfolio(): SavedQuery<Portfolio> {
  const { api } = useSession();
  const { refetchIfStale: refetchStaleProjects, ...projects } = useProjects();
  const { refetchIfStale: refetchStalePortfolio, ...portfolio } = useSavedQuery({
    queryKey: PORTFOLIO_KEY,
    queryFn: () => readData(api.GET('/portfolio')),
    refetchInterval: getRecoveryDelayMs,
  });
  const projectItems = projects.data?.flatMap((project) => project.items) ?? [];
  const items = selectItems(projectItems, portfolio.data?.itemIds ?? []);
  const itemIds = items.map(({ id }) => id);

  return {
    data:
      portfolio.data && projects.data && sortItemsBySection({ ...portfolio.data, items, itemIds }),
    error: portfolio.error ?? projects.error,
    isFetching: portfolio.isFetching || projects.isFetching,
    refetch: () => Promise.all([portfolio.refetch(), projects.refetch()]),
    refetchIfStale: useCallback(() => {
      refetchStalePortfolio();
      refetchStaleProjects();
    }, [refetchStalePortfolio, refetchStaleProjects]),
  };
}
