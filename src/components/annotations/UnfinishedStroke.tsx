import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { buildStrokePath, type Position, type Size } from './annotation-geometry';
import { useStrokeProps } from './use-stroke-props';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface UnfinishedStrokeProps {
  positions: SharedValue<Position[]>;
  imageSize: Size;
  scale: number;
}

export function UnfinishedStroke({
  positions,
  imageSize,
  scale,
}: UnfinishedStrokeProps): ReactElement {
  const { outlineProps, lineProps } = useStrokeProps(scale);
  const animatedProps = useAnimatedProps(() => ({ d: buildStrokePath(positions.get()) }));

  return (
    // Covers the markers, so that a stroke can start on one.
    <View aria-hidden collapsable={false} className="absolute inset-0">
      <Svg pointerEvents="none" {...imageSize}>
        <AnimatedPath animatedProps={animatedProps} {...outlineProps} />
        <AnimatedPath animatedProps={animatedProps} {...lineProps} />
      </Svg>
    </View>
  );
}
