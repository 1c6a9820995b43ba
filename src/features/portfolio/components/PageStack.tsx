import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FigureImage } from '@/components/portfolio/FigureImage';
import { PageCanvas } from '@/components/portfolio/PageCanvas';
import type { Portfolio } from '@/services/generated/api';
import { SHADOWS } from '@/theme/shadows';
import type { ImageElement } from '@server/features/portfolio/layout/elements.rules';
import { useOwnLayout } from '../hooks/use-own-layout';

/** In drawing order, so the cover is on top. `direction` is the sign of a page's offset and tilt. */
const PAGE_SLOTS = [
  { pageIndex: 2, height: 104, direction: 1 },
  { pageIndex: 1, height: 104, direction: -1 },
  { pageIndex: 0, height: 136, direction: 0 },
];
const PAGE_OFFSET = 84;
const TILT_DEGREES = 6;

/** The portfolio's first three pages. Pressing them opens the preview. */
export function PageStack({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pages, pageSize } = useOwnLayout(portfolio);

  function renderImage({ itemId, pageNumber, frame }: ImageElement, scale: number): ReactNode {
    const item = portfolio.items.find(({ id }) => id === itemId);
    return item && <FigureImage item={item} pageNumber={pageNumber} width={frame.width * scale} />;
  }

  return (
    <Pressable
      role="button"
      aria-label={t('portfolio.pages.open')}
      onPress={() => navigation.navigate('PortfolioPreview')}
      className="h-44 items-center justify-center bg-muted active:opacity-80"
    >
      {PAGE_SLOTS.map(({ pageIndex, height, direction }) => {
        const page = pages[pageIndex];
        if (!page) return null;
        const scale = height / pageSize.height;
        const transform = [
          { translateX: direction * PAGE_OFFSET },
          { rotate: `${direction * TILT_DEGREES}deg` },
        ];
        return (
          <View
            key={pageIndex}
            className="absolute rounded-lg"
            style={[SHADOWS.floating, { transform }]}
          >
            <PageCanvas
              page={page}
              pageSize={pageSize}
              scale={scale}
              isTextHidden
              renderImage={(element) => renderImage(element, scale)}
            />
          </View>
        );
      })}
    </Pressable>
  );
}
