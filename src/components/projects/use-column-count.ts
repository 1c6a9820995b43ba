import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** One column fewer than `defaultCount` when the phone's text size would truncate the labels. */
export function useColumnCount(defaultCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH ? defaultCount - 1 : defaultCount;
}
