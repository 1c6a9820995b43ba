import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit/math/range';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PdfLocation } from '@/device/pdf-protocol';
import { ListCell } from '../layout/ListCell';
import { PageThumbnail } from './PageThumbnail';
import type { PdfViewer } from './use-pdf-viewer';

/** Includes a share of the sheet's margins. */
const COLUMN_WIDTH = 128;

interface PageGridProps {
  viewer: PdfViewer;
  pageCount: number;
  onSelect(location: PdfLocation): void;
}

export function PageGrid({ viewer, pageCount, onSelect }: PageGridProps): ReactElement {
  const columnCount = Math.round(useWindowDimensions().width / COLUMN_WIDTH);
  const pageNumbers = useMemo(() => range(1, pageCount + 1), [pageCount]);
  const previousRowIndex = Math.max(Math.floor((viewer.pageNumber - 1) / columnCount) - 1, 0);
  return (
    <FlashList
      key={columnCount}
      CellRendererComponent={ListCell}
      data={pageNumbers}
      numColumns={columnCount}
      initialScrollIndex={previousRowIndex * columnCount}
      showsVerticalScrollIndicator={false}
      renderItem={({ item: pageNumber }) => (
        <PageThumbnail
          pageNumber={pageNumber}
          pageLabels={viewer.outline.pageLabels}
          isCurrent={pageNumber === viewer.pageNumber}
          requestThumbnail={viewer.requestThumbnail}
          onPress={() => onSelect({ pageNumber, offset: 0 })}
        />
      )}
    />
  );
}
