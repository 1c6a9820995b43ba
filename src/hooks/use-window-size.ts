import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/theme/font-scaling';

const MIN_SCALED_HEIGHT = 740;
const MIN_SCALED_WIDTH = 350;

/** True when a small phone or large text leaves no height for artwork above a screen's buttons. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_SCALED_HEIGHT;
}

/** True when a small phone or large text leaves no width for a row's secondary content. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_SCALED_WIDTH;
}
