import type { PathProps } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';

const SHAPE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A stroke is a line over a wider white outline, so that it shows on any picture. */
export function useStrokeProps(scale = 1): Record<'outlineProps' | 'lineProps', PathProps> {
  const { colors } = useTheme();
  // The zoom multiplies this by `scale`, at which a full-width line would hide the detail.
  const lineWidth = 3 / Math.sqrt(scale);
  return {
    outlineProps: { ...SHAPE_PROPS, stroke: colors['on-media'], strokeWidth: 2 * lineWidth },
    lineProps: { ...SHAPE_PROPS, stroke: colors.annotation, strokeWidth: lineWidth },
  };
}
