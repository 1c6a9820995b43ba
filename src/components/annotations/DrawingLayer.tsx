import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import {
  buildStrokePath,
  convertToFractions,
  type Position,
  type Size,
} from './annotation-geometry';
import type { Stroke } from './annotations';
import { useStrokeProps } from './use-stroke-props';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** An active pan cancels the pinch, so it waits long enough for a second finger to land. */
const ACTIVATION_DISTANCE = 6;

interface DrawingLayerProps {
  imageSize: Size;
  onDraw(stroke: Stroke): void;
}

/** Draws the stroke under one finger on the UI thread. React renders only when the stroke ends. */
export function DrawingLayer({ imageSize, onDraw }: DrawingLayerProps): ReactElement {
  const { outlineProps, lineProps } = useStrokeProps();
  const positions = useSharedValue<Position[]>([]);
  const animatedProps = useAnimatedProps(() => ({ d: buildStrokePath(positions.get()) }));
  const isDrawing = useSharedValue(false);

  function commitStroke(strokePositions: Position[]): void {
    onDraw(strokePositions.map((position) => convertToFractions(position, imageSize)));
    // Cleared here, not when the finger lifts, so that the line stays until its parent draws it.
    if (!isDrawing.get()) positions.set([]);
  }

  const gesture = Gesture.Pan()
    .withTestId('draw')
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ x, y }) => {
      isDrawing.set(true);
      positions.set([{ x, y }]);
    })
    .onUpdate(({ x, y }) => {
      positions.set([...positions.get(), { x, y }]);
    })
    .onFinalize(({ x, y }, isCompleted) => {
      isDrawing.set(false);
      if (isCompleted) scheduleOnRN(commitStroke, [...positions.get(), { x, y }]);
      else positions.set([]);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} className="absolute inset-0">
        <Svg pointerEvents="none" {...imageSize}>
          <AnimatedPath animatedProps={animatedProps} {...outlineProps} />
          <AnimatedPath animatedProps={animatedProps} {...lineProps} />
        </Svg>
      </View>
    </GestureDetector>
  );
}
