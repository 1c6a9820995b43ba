import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PagesSkeleton } from '@/components/portfolio/PagesSkeleton';
import { PortfolioPages } from '@/components/portfolio/PortfolioPages';
import { usePortfolioLayout } from '@/components/portfolio/use-portfolio-layout';
import { getErrorCode } from '@/lib/app-error';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import type { SharedPortfolio } from '@/services/generated/api';
import { useSharedPortfolio } from './queries/shared-portfolios';

interface SharedPagesProps {
  query: SavedQuery<SharedPortfolio>;
  portfolio: SharedPortfolio;
}

function SharedPages({ query, portfolio }: SharedPagesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const layout = usePortfolioLayout(portfolio);
  const { owner, ownerId } = portfolio;

  return (
    <Screen>
      <ScreenHeader
        title={owner.fullName}
        subtitle={t('portfolio.pages.count', { count: layout.pages.length })}
      />
      <PortfolioPages
        query={query}
        layout={layout}
        errorTitle={t('portfolio.shared.errorTitle')}
        hasTranscripts
        isTemporary
        onPressImage={(itemId) => navigation.navigate('SharedItem', { ownerId, itemId })}
      />
    </Screen>
  );
}

export function SharedPortfolioScreen({
  route,
}: StaticScreenProps<{ ownerId: string }>): ReactElement {
  const { ownerId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSharedPortfolio(ownerId);
  const isPrivate = getErrorCode(query.error) === 'not_found';

  // Closes the portfolio's item viewer and PDF reader.
  useEffect(() => {
    if (isPrivate && !navigation.isFocused())
      navigation.dispatch(StackActions.popTo('SharedPortfolio', { ownerId }));
  }, [navigation, isPrivate, ownerId]);

  if (query.data && !isPrivate) return <SharedPages query={query} portfolio={query.data} />;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView onRefresh={query.refetch}>
        {isPrivate ? (
          <EmptyState
            icon={Lock}
            tone="neutral"
            title={t('portfolio.shared.privateTitle')}
            description={t('portfolio.shared.privateDescription')}
          />
        ) : (
          <QueryState
            query={query}
            skeleton={<PagesSkeleton />}
            errorTitle={t('portfolio.shared.errorTitle')}
          >
            {() => null}
          </QueryState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
