import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import { PositionBadge } from '@/components/projects/PositionBadge';
import { SortableWorkGrid } from '@/components/projects/SortableWorkGrid';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import { useEnqueueMutation, useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { Portfolio } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import { usePortfolioExport } from '../hooks/use-portfolio-export';
import { reorderPortfolioItems } from '../queries/portfolio-items.mutations';
import { ITEMS_RECORD_ID } from '../queries/portfolio.mutations';
import { ExportSheet } from './ExportSheet';

interface SelectedWorkProps {
  portfolio: Portfolio;
  scrollRef: AnimatedRef<ScrollView>;
}

function PickWorkTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SpringPressable
      onPress={() => navigation.navigate('PortfolioPicker')}
      surfaceClassName="aspect-[4/5] items-center justify-center gap-1.5 rounded-thumbnail bg-primary-subtle p-1"
    >
      <Icon icon={Plus} size={24} color="primary" />
      <Text
        variant="control"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
        className="text-center"
      >
        {t('portfolio.pickWork')}
      </Text>
    </SpringPressable>
  );
}

export function SelectedWork({ portfolio, scrollRef }: SelectedWorkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const pdfExport = usePortfolioExport(portfolio);
  const syncStatus = useSyncStatus(ITEMS_RECORD_ID);
  const { items } = portfolio;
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
      <SortableWorkGrid
        items={items}
        scrollRef={scrollRef}
        renderBadge={(index) => <PositionBadge index={index} />}
        trailingTiles={[<PickWorkTile key="pick" />]}
        onPressItem={({ id }) =>
          navigation.navigate('PortfolioItem', { itemId: id, isEditable: true })
        }
        onReorder={(itemIds) => enqueueMutation(reorderPortfolioItems, { itemIds })}
      />
      <Button
        variant="outline"
        icon={FileDown}
        label={t('portfolio.export.action')}
        onPress={pdfExport.startExport}
      />
      <ExportSheet {...pdfExport} />
    </>
  );
}
