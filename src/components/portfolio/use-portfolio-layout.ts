import { useMemo, useState } from 'react';
import { useStableValue } from '@/hooks/use-stable-value';
import type { PortfolioOwner, SharedPortfolio } from '@/services/generated/api';
import {
  layOutPortfolio,
  type PortfolioLayout,
} from '@server/features/portfolio/layout/layout.rules';

/** What the student's and the staff's copy of a portfolio have in common. It names no project. */
type DisplayedPortfolio = Omit<SharedPortfolio, 'owner'> & {
  owner: Omit<PortfolioOwner, 'photoKey'>;
};

export function usePortfolioLayout(portfolio: DisplayedPortfolio): PortfolioLayout {
  const content = useStableValue(portfolio);
  const [year] = useState(() => new Date().getUTCFullYear());
  return useMemo(() => layOutPortfolio({ ...content, ...content.owner, year }), [content, year]);
}
