import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { usePortfolio } from '@/queries/portfolio';
import type { Portfolio } from '@/services/generated/api';
import { PortfolioSkeleton } from './PortfolioSkeleton';

interface PortfolioLoaderProps {
  children(portfolio: Portfolio): ReactElement;
}

/** Renders a screen that needs the portfolio, or a loading or error screen until it is there. */
export function PortfolioLoader({ children }: PortfolioLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = usePortfolio();
  if (query.data) return children(query.data);

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <QueryState
          query={query}
          skeleton={<PortfolioSkeleton />}
          errorTitle={t('portfolio.errorTitle')}
        >
          {children}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
