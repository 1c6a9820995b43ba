import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { joinDetails } from '@/lib/join-details';
import type { DisplayedWork } from '../projects/displayed-work';
import { WorkImage } from '../projects/WorkImage';
import { PdfPageImage } from './PdfPageImage';

/** In screen points. A thumbnail is blurred at a greater width. */
const MAX_THUMBNAIL_WIDTH = 170;

interface PageFigureProps {
  item: DisplayedWork;
  label: string;
  /** Null for an image. */
  pageNumber: number | null;
  width: number;
  isTemporary?: boolean;
  onPressImage(): void;
}

/** An image on a portfolio's page, or a PDF's page, which opens in the reader. */
export function PageFigure({
  item,
  label,
  pageNumber,
  width,
  isTemporary,
  onPressImage,
}: PageFigureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileKey } = item;

  if (pageNumber === null) {
    const variant = width > MAX_THUMBNAIL_WIDTH ? 'original' : 'thumbnail';
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPressImage}
        className="flex-1 active:opacity-80"
      >
        <WorkImage
          item={item}
          variant={variant}
          contentFit="contain"
          isTemporary={isTemporary}
          hasPlaceholderIcon={false}
        />
      </Pressable>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={joinDetails([label, t('portfolio.pdfPages.page', { pageNumber })])}
      onPress={() =>
        navigation.navigate('WorkPdf', {
          fileKey,
          title: label,
          startPageNumber: pageNumber,
          isTemporary,
        })
      }
      className="flex-1 active:opacity-80"
    >
      <PdfPageImage fileKey={fileKey} pageNumber={pageNumber} isTemporary={isTemporary} />
    </Pressable>
  );
}
