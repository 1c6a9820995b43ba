import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PortfolioShowcase } from '@/components/portfolio/PortfolioShowcase';
import { getErrorCode } from '@/lib/app-error';
import { useSharedPortfolio } from './queries/shared-portfolios';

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

  return (
    <Screen>
      <ScreenHeader />
      {isPrivate ? (
        <ScreenScrollView onRefresh={query.refetch}>
          <EmptyState
            icon={Lock}
            tone="neutral"
            title={t('portfolio.shared.privateTitle')}
            description={t('portfolio.shared.privateDescription')}
          />
        </ScreenScrollView>
      ) : (
        <PortfolioShowcase
          query={query}
          owner={query.data?.owner}
          errorTitle={t('portfolio.shared.errorTitle')}
          isTemporary
          onPressItem={({ id }) => navigation.navigate('SharedItem', { ownerId, itemId: id })}
        />
      )}
    </Screen>
  );
}
