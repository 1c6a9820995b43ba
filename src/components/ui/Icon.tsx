import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Memoised, because an SVG is several components and rarely changes when its row is recycled. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});
