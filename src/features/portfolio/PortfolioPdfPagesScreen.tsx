import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { xor } from 'es-toolkit/array/xor';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { PdfPageImage } from '@/components/portfolio/PdfPageImage';
import { PositionBadge } from '@/components/projects/PositionBadge';
import { Button } from '@/components/ui/Button';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { useToast } from '@/hooks/use-toast';
import type { Portfolio, WorkItem } from '@/services/generated/api';
import { getItemSettings, PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import { PortfolioLoader } from './components/PortfolioLoader';
import { usePortfolioEdits } from './hooks/use-portfolio-edits';

const MAX_PAGE_COUNT = PORTFOLIO_LIMITS.pageNumberCount.max;

function PagePicker({ portfolio, item }: { portfolio: Portfolio; item: WorkItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  // The edit expects the pages that the user saw, not those of a later refresh.
  const [initialPortfolio] = useState(portfolio);
  const { updateItem } = usePortfolioEdits(initialPortfolio);
  const [pageNumbers, setPageNumbers] = useState(getItemSettings(portfolio, item.id).pageNumbers);
  const pageCount = item.pageCount ?? 1;

  function togglePage(pageNumber: number): void {
    const selection = xor(pageNumbers, [pageNumber]).sort((first, second) => first - second);
    if (selection.length <= MAX_PAGE_COUNT) setPageNumbers(selection);
    else showToast({ message: t('portfolio.pdfPages.full', { count: MAX_PAGE_COUNT }) });
  }

  async function savePages(): Promise<void> {
    if (await updateItem(item.id, { pageNumbers })) navigation.goBack();
  }

  function renderTile(pageNumber: number): ReactElement {
    const isSelected = pageNumbers.includes(pageNumber);
    return (
      <SpringPressable
        role="checkbox"
        aria-label={t('portfolio.pdfPages.page', { pageNumber })}
        aria-checked={isSelected}
        onPress={() => togglePage(pageNumber)}
        className="p-1"
        surfaceClassName="aspect-[5/7] overflow-hidden rounded"
      >
        <PdfPageImage fileKey={item.fileKey} pageNumber={pageNumber} />
        {isSelected && <View className="absolute inset-0 rounded border-[3px] border-primary" />}
        <View className="absolute bottom-2 right-2">
          <PositionBadge index={pageNumber - 1} isHighlighted={isSelected} />
        </View>
      </SpringPressable>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('portfolio.pdfPages.choose')}
        subtitle={t('portfolio.selectedCount', { count: pageNumbers.length, max: pageCount })}
      />
      <ScreenList
        data={range(1, pageCount + 1)}
        numColumns={3}
        renderItem={({ item: pageNumber }) => renderTile(pageNumber)}
      />
      <BottomBar>
        <Button
          label={t('common.save')}
          isDisabled={pageNumbers.length === 0}
          onPress={savePages}
        />
      </BottomBar>
    </Screen>
  );
}

export function PortfolioPdfPagesScreen({
  route,
}: StaticScreenProps<{ itemId: string }>): ReactElement {
  const { t } = useTranslation();

  function renderPicker(portfolio: Portfolio): ReactElement {
    const item = portfolio.items.find(({ id }) => id === route.params.itemId);
    if (item) return <PagePicker portfolio={portfolio} item={item} />;
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState title={t('errors.not_found')} />
      </Screen>
    );
  }

  return <PortfolioLoader>{renderPicker}</PortfolioLoader>;
}
