import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClasses } from '@/lib/class-names';
import { useTheme } from '@/theme/ThemeProvider';
import { getProgressProps } from './progress-props';

interface ProgressBarProps {
  percent: number;
  label: string;
  className?: string;
}

export function ProgressBar({ percent, label, className }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      {...getProgressProps(label, percent)}
      className={mergeClasses('h-1.5 overflow-hidden rounded-full bg-border', className)}
    >
      <Animated.View
        style={[
          { height: '100%', borderRadius: 999, backgroundColor: colors.progress },
          widthStyle,
        ]}
      />
    </View>
  );
}
