import { usePortfolioLayout } from '@/components/portfolio/use-portfolio-layout';
import { useProfile } from '@/queries/profile/profile';
import type { Portfolio } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import type { PortfolioLayout } from '@server/features/portfolio/layout/layout.rules';

/** The pages of the signed-in student's `portfolio`. */
export function useOwnLayout(portfolio: Portfolio): PortfolioLayout {
  const { account } = useSession();
  const profile = useProfile().data;
  const owner = {
    fullName: profile?.fullName ?? account?.fullName ?? '',
    programmeInterest: profile?.programmeInterest ?? null,
  };
  return usePortfolioLayout({ ...portfolio, owner });
}
