import type { PathProps } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';

const SHAPE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A stroke is a line over a wider white outline, so that it shows on any picture. */
export function useStrokeProps(): Record<'outlineProps' | 'lineProps', PathProps> {
  const { colors } = useTheme();
  return {
    outlineProps: { ...SHAPE_PROPS, stroke: colors['on-media'], strokeWidth: 6 },
    lineProps: { ...SHAPE_PROPS, stroke: colors.annotation, strokeWidth: 3 },
  };
}
