import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { Slider } from '../ui/Slider';
import { Text, type TextProps } from '../ui/Text';
import { GoToPageSheet } from './GoToPageSheet';
import { describePageLabel } from './page-labels';

const POSITION_TEXT_PROPS: TextProps = {
  variant: 'control',
  maxFontSizeMultiplier: MAX_FONT_SCALES.bar,
};

interface PageScrubberProps {
  pageNumber: number;
  pageCount: number;
  pageLabels: string[];
  onGoToPage(pageNumber: number): void;
}

/** The page number and the slider, as items of a row. */
export function PageScrubber({
  pageNumber,
  pageCount,
  pageLabels,
  onGoToPage,
}: PageScrubberProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const positionText = t('pdf.pagePosition', { pageNumber, pageCount });
  const shortPositionText = t('pdf.shortPagePosition', { pageNumber, pageCount });
  const pageLabel = describePageLabel(pageLabels, pageNumber);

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
        <View className="absolute -inset-x-2.5 items-center">
          <Text {...POSITION_TEXT_PROPS} numberOfLines={1}>
            {shortPositionText}
          </Text>
          {pageLabel ? (
            <Text
              {...POSITION_TEXT_PROPS}
              variant="caption"
              color="muted-foreground"
              numberOfLines={1}
            >
              {pageLabel}
            </Text>
          ) : null}
        </View>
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
        pageLabels={pageLabels}
        onGoToPage={onGoToPage}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
