import { useWindowDimensions } from 'react-native';
import { useFontScale } from '@/theme/font-scaling';

const MIN_SCALED_WIDTH = 280;

/** One column fewer than `defaultCount` when the phone's text size would truncate the labels. */
export function useColumnCount(defaultCount: number): number {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return width / fontScale < MIN_SCALED_WIDTH ? defaultCount - 1 : defaultCount;
}
