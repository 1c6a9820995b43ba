import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Slider } from '../ui/Slider';
import { Text, type TextProps } from '../ui/Text';
import { GoToPageSheet } from './GoToPageSheet';

const POSITION_TEXT_PROPS: TextProps = {
  variant: 'control',
  maxFontSizeMultiplier: MAX_FONT_SCALES.bar,
};

interface PageScrubberProps {
  pageNumber: number;
  pageCount: number;
  onGoToPage(pageNumber: number): void;
}

/** The page number and the slider, as items of a row. */
export function PageScrubber({
  pageNumber,
  pageCount,
  onGoToPage,
}: PageScrubberProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const positionText = t('pdf.pagePosition', { pageNumber, pageCount });

  if (pageCount === 1) {
    return (
      <Text {...POSITION_TEXT_PROPS} className="flex-1">
        {positionText}
      </Text>
    );
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('pdf.goToPage.title')}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
      >
        {/* Reserves the widest label's width, so that the slider stays still during a drag. */}
        <Text {...POSITION_TEXT_PROPS} aria-hidden className="px-0.5 opacity-0">
          {t('pdf.shortPagePosition', {
            pageNumber: '0'.repeat(String(pageCount).length),
            pageCount,
          })}
        </Text>
        <Text {...POSITION_TEXT_PROPS} className="absolute">
          {t('pdf.shortPagePosition', { pageNumber, pageCount })}
        </Text>
      </Pressable>
      <Slider
        className="flex-1"
        label={t('pdf.page')}
        min={1}
        max={pageCount}
        value={pageNumber}
        valueText={positionText}
        onChange={onGoToPage}
        onCommit={onGoToPage}
      />

      <GoToPageSheet
        isOpen={isSheetOpen}
        pageCount={pageCount}
        onGoToPage={onGoToPage}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
