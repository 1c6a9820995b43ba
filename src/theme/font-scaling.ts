import { createContext, use } from 'react';
import type { FontScaling } from '@/device/font-scaling';

/** The most that text grows with the phone's text size, by the space that holds it. */
export const MAX_FONT_SCALES = { tight: 1.2, bar: 1.3, cell: 1.5, row: 1.7, input: 2 } as const;

export const FontScalingContext = createContext<FontScaling | null>(null);

export function useFontScaling(): FontScaling {
  const fontScaling = use(FontScalingContext);
  if (!fontScaling) throw new Error('useFontScaling was called outside FontScalingContext');
  return fontScaling;
}

export function useFontScale(): number {
  return useFontScaling().useFontScale();
}

/** True when text no longer fits beside its neighbours on one line of a bar. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_FONT_SCALES.bar;
}
