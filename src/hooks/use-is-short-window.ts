import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/theme/font-scaling';

const MIN_SCALED_HEIGHT = 740;

/** True when a small phone or large text leaves no height for artwork above a screen's buttons. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_SCALED_HEIGHT;
}
