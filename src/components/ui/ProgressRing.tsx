import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { getProgressProps } from './progress-props';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  percent: number;
  label: string;
  size: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** Shown in the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  percent,
  label,
  size,
  color = 'progress',
  trackColor = 'border',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.max(3, size / 11);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - percent / 100)),
  }));

  return (
    <View
      {...getProgressProps(label, percent)}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
