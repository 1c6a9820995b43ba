import { useWindowDimensions } from 'react-native';
import { getAspectRatio } from '@/components/projects/displayed-work';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';
import type { SubmissionItem } from '@/services/generated/api';
import { useFontScale } from '@/theme/font-scaling';

const SCREEN_MARGINS_WIDTH = 40;
const SELECTOR_WIDTH = 56;
/** For the header, the version tabs, the first comments and the reply bar. */
const RESERVED_HEIGHT = 476;
const MIN_HEIGHT_FRACTION = 0.31;
/** Window heights, at the default text size, that leave room for comments below the viewer. */
const MIN_FIXED_HEIGHTS = { single: 600, comparison: 760 };

/** False when the viewer must scroll with the comments, on a short screen or with large text. */
export function useIsViewerFixed(isComparison: boolean): boolean {
  const scaledHeight = useWindowDimensions().height / useFontScale();
  return scaledHeight >= MIN_FIXED_HEIGHTS[isComparison ? 'comparison' : 'single'];
}

/** The height at which the tallest of `items` fills the viewer, as far as the screen has room. */
export function useViewerHeight(items: SubmissionItem[]): number {
  const { width, height } = useWindowDimensions();
  const visibleHeight = height - useKeyboardHeight();
  const viewerWidth = width - SCREEN_MARGINS_WIDTH - (items.length > 1 ? SELECTOR_WIDTH : 0);
  const fullHeight = viewerWidth / Math.min(...items.map(getAspectRatio));
  return Math.max(
    visibleHeight * MIN_HEIGHT_FRACTION,
    Math.min(fullHeight, visibleHeight - RESERVED_HEIGHT),
  );
}
