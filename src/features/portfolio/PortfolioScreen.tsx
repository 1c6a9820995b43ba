import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { TabHeaderButton } from '@/components/layout/TabHeaderButton';
import { usePortfolio } from '@/queries/portfolio/portfolio';
import { DetailsCard } from './components/DetailsCard';
import { NoWorkState } from './components/NoWorkState';
import { PortfolioSkeleton } from './components/PortfolioSkeleton';
import { SelectedWork } from './components/SelectedWork';

export function PortfolioScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const query = usePortfolio();
  const hasItems = Boolean(query.data?.items.length);

  const previewButton = (
    <TabHeaderButton
      icon={Eye}
      label={t('portfolio.preview')}
      onPress={() => navigation.navigate('PortfolioPreview')}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Portfolio')} action={hasItems && previewButton} />
      <ScreenScrollView ref={scrollRef} onRefresh={query.refetch}>
        <QueryState
          query={query}
          skeleton={<PortfolioSkeleton />}
          errorTitle={t('portfolio.errorTitle')}
        >
          {(portfolio) => (
            <>
              <DetailsCard portfolio={portfolio} />
              {hasItems || portfolio.sections.length > 0 ? (
                <SelectedWork portfolio={portfolio} scrollRef={scrollRef} />
              ) : (
                <NoWorkState />
              )}
            </>
          )}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
