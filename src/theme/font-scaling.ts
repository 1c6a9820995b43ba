import { createContext, use } from 'react';
import { nativeFontScaling } from '@/device/expo/font-scaling';

export const FontScalingContext = createContext(nativeFontScaling);

export function useFontScale(): number {
  return use(FontScalingContext).useFontScale();
}
