import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { joinDetails } from '@/lib/join-details';
import { FigureImage, type FigureImageProps } from './FigureImage';

interface PageFigureProps extends FigureImageProps {
  label: string;
  onPressImage(): void;
}

/** An image on a portfolio's page, or a PDF's page, which opens in the reader. */
export function PageFigure({ label, onPressImage, ...imageProps }: PageFigureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item, pageNumber, isTemporary } = imageProps;

  function openFigure(): void {
    if (pageNumber === null) return onPressImage();
    navigation.navigate('WorkPdf', {
      fileKey: item.fileKey,
      title: label,
      startPageNumber: pageNumber,
      isTemporary,
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={joinDetails([
        label,
        pageNumber !== null && t('portfolio.pdfPages.page', { pageNumber }),
      ])}
      onPress={openFigure}
      className="flex-1 active:opacity-80"
    >
      <FigureImage {...imageProps} />
    </Pressable>
  );
}
