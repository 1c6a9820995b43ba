import { createContext, use } from 'react';
import type { FontScaling } from '@/device/font-scaling';

export const FontScalingContext = createContext<FontScaling | null>(null);

export function useFontScaling(): FontScaling {
  const fontScaling = use(FontScalingContext);
  if (!fontScaling) throw new Error('useFontScaling was called outside FontScalingContext');
  return fontScaling;
}

export function useFontScale(): number {
  return useFontScaling().useFontScale();
}
