import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { usePortfolio } from '@/queries/portfolio/portfolio';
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
    <QueryScreen
      query={query}
      skeleton={<PortfolioSkeleton />}
      errorTitle={t('portfolio.errorTitle')}
    >
      {children}
    </QueryScreen>
  );
}
