import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinDetails } from '@/lib/join-details';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { Portfolio } from '@/services/generated/api';
import { groupItemsBySection, PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import { ITEMS_RECORD_ID } from '../queries/portfolio.mutations';
import { AddProjectButton } from './AddProjectButton';
import { ExportButton } from './ExportButton';
import { ItemGroup } from './ItemGroup';

interface SelectedWorkProps {
  portfolio: Portfolio;
  scrollRef: AnimatedRef<ScrollView>;
}

export function SelectedWork({ portfolio, scrollRef }: SelectedWorkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncStatus = useSyncStatus(ITEMS_RECORD_ID);
  const { items } = portfolio;
  const groups = groupItemsBySection(portfolio).filter(
    (group) => group.section !== null || group.items.length > 0,
  );
  const reorderHint = items.length > 1 && t('projects.work.reorderHint');

  return (
    <>
      <SectionHeader
        title={t('portfolio.selectedWork')}
        detail={joinDetails([
          t('projects.work.position', {
            position: items.length,
            total: PORTFOLIO_LIMITS.itemCount.max,
          }),
          syncStatus === 'synced' ? reorderHint : t(`sync.${syncStatus}`),
        ])}
      />
      {portfolio.sections.length < PORTFOLIO_LIMITS.sectionCount.max && (
        <View className="flex-row flex-wrap gap-2">
          <AddProjectButton size="small" className="grow" />
          <Button
            variant="muted"
            size="small"
            icon={ListPlus}
            label={t('portfolio.section.add')}
            onPress={() => navigation.navigate('NewPortfolioSection', {})}
            className="grow"
          />
        </View>
      )}
      {groups.map((group) => (
        <ItemGroup
          key={group.section?.id ?? 'none'}
          {...group}
          portfolio={portfolio}
          scrollRef={scrollRef}
        />
      ))}
      {items.length > 0 && <ExportButton portfolio={portfolio} variant="outline" />}
    </>
  );
}
