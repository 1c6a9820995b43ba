import { chunk } from 'es-toolkit/array/chunk';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import type { ImageElement, PortfolioPage } from '@server/features/portfolio/layout/elements.rules';
import type { PortfolioLayout } from '@server/features/portfolio/layout/layout.rules';
import { EmptyState } from '../layout/EmptyState';
import { QueryList } from '../layout/QueryList';
import { getWorkLabel, type DisplayedWork } from '../projects/displayed-work';
import { PageCanvas } from './PageCanvas';
import { PageFigure } from './PageFigure';
import { PagesSkeleton } from './PagesSkeleton';
import { PageTranscript } from './PageTranscript';

const SCREEN_MARGIN = 20;
const PAGE_GAP = 10;

interface PortfolioPagesProps {
  query: SavedQuery<{ items: DisplayedWork[] }>;
  layout: PortfolioLayout;
  errorTitle: string;
  /** Shows each page at full width above its text. Otherwise the pages after the cover are in pairs. */
  hasTranscripts: boolean;
  /** For another user's work, whose owner can withdraw access. */
  isTemporary?: boolean;
  header?: ReactNode;
  onPressImage(itemId: string): void;
}

/** The pages of a portfolio's PDF: in the student's preview, and for staff. */
export function PortfolioPages({
  query,
  layout: { pages, pageSize },
  hasTranscripts,
  isTemporary,
  onPressImage,
  ...listProps
}: PortfolioPagesProps): ReactElement {
  const { t } = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const items = query.data?.items ?? [];
  const columnCount = hasTranscripts ? 1 : 2;
  const rows = pages.length === 0 ? [] : [pages.slice(0, 1), ...chunk(pages.slice(1), columnCount)];

  function renderFigure({ itemId, pageNumber, frame }: ImageElement, scale: number): ReactNode {
    const item = items.find(({ id }) => id === itemId);
    if (!item) return null;
    return (
      <PageFigure
        item={item}
        label={getWorkLabel(item, items.indexOf(item))}
        pageNumber={pageNumber}
        width={frame.width * scale}
        isTemporary={isTemporary}
        onPressImage={() => onPressImage(itemId)}
      />
    );
  }

  function renderRow(row: PortfolioPage[], isFullWidth: boolean): ReactElement {
    const width = isFullWidth ? rowWidth : (rowWidth - PAGE_GAP) / 2;
    const scale = width / pageSize.width;
    return (
      <View className="flex-row" style={{ gap: PAGE_GAP, paddingBottom: PAGE_GAP }}>
        {row.map((page, index) => (
          <View key={index} style={{ width }}>
            <PageCanvas
              page={page}
              pageSize={pageSize}
              scale={scale}
              isTextHidden={hasTranscripts}
              renderImage={(element) => renderFigure(element, scale)}
            />
            {hasTranscripts && <PageTranscript page={page} pageSize={pageSize} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <QueryList
      {...listProps}
      query={{ ...query, data: rows }}
      skeleton={<PagesSkeleton />}
      emptyState={
        <EmptyState icon={Images} title={t('portfolio.shared.itemCount', { count: 0 })} />
      }
      renderItem={({ item: row, index }) => renderRow(row, hasTranscripts || index === 0)}
    />
  );
}
