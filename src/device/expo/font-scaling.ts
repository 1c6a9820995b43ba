import { Text, useWindowDimensions } from 'react-native';
import type { FontScaling } from '../font-scaling';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export const nativeFontScaling: FontScaling = { ScaledText: Text, useFontScale };
