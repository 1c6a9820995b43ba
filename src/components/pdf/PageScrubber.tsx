import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FloatingBar } from '../ui/FloatingBar';
import { Slider } from '../ui/Slider';
import { Text, type TextProps } from '../ui/Text';
import { GoToPageSheet } from './GoToPageSheet';

const POSITION_TEXT_PROPS: TextProps = { variant: 'control', maxFontSizeMultiplier: 1.3 };

interface PageScrubberProps {
  pageNumber: number;
  pageCount: number;
  onGoToPage(pageNumber: number): void;
  /** Controls after the slider. */
  children?: ReactNode;
}

export function PageScrubber({
  pageNumber,
  pageCount,
  onGoToPage,
  children,
}: PageScrubberProps): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const positionText = t('pdf.pagePosition', { pageNumber, pageCount });

  if (pageCount === 1) {
    return children ? (
      <FloatingBar>
        <View className="flex-row items-center gap-2 pl-5 pr-3">
          <Text {...POSITION_TEXT_PROPS} className="flex-1">
            {positionText}
          </Text>
          {children}
        </View>
      </FloatingBar>
    ) : null;
  }

  return (
    <FloatingBar>
      <View className="flex-row items-center gap-2 pl-5 pr-3">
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
        {children}
      </View>
      <GoToPageSheet
        isOpen={isSheetOpen}
        pageCount={pageCount}
        onGoToPage={onGoToPage}
        onClose={() => setIsSheetOpen(false)}
      />
    </FloatingBar>
  );
}
