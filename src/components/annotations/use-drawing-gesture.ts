import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CommonZoomState } from 'react-native-zoom-toolkit';
import { convertToFractions, type Position, type Size } from './annotation-geometry';
import type { Stroke } from './annotations';

/** An active pan cancels the pinch, so it leaves time for a second finger to land. */
const ACTIVATION_DISTANCE = 6;

interface DrawingGesture {
  /** For the untransformed view around the zoom. Disabled without `onDraw`. */
  gesture: PanGesture;
  /** The unfinished stroke, in the unzoomed image. */
  positions: SharedValue<Position[]>;
}

/** Records a one-finger stroke on the UI thread. React renders only when the stroke ends. */
export function useDrawingGesture(
  zoomState: CommonZoomState<SharedValue<number>>,
  imageSize: Size,
  onDraw: ((stroke: Stroke) => void) | undefined,
): DrawingGesture {
  const { scale, translateX, translateY, containerSize } = zoomState;
  const positions = useSharedValue<Position[]>([]);
  const isDrawing = useSharedValue(false);

  function convertToImagePosition({ x, y }: Position): Position {
    'worklet';
    const centerX = containerSize.width.get() / 2 + translateX.get();
    const centerY = containerSize.height.get() / 2 + translateY.get();
    return {
      x: (x - centerX) / scale.get() + imageSize.width / 2,
      y: (y - centerY) / scale.get() + imageSize.height / 2,
    };
  }

  function commitStroke(strokePositions: Position[]): void {
    onDraw?.(strokePositions.map((position) => convertToFractions(position, imageSize)));
    // Cleared here, not when the finger lifts, so that the line stays until React draws it.
    if (!isDrawing.get()) positions.set([]);
  }

  const gesture = Gesture.Pan()
    .enabled(onDraw !== undefined)
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE)
    // At `maxPointers`, Android cancels the pan, but iOS only ignores the second finger.
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      if (numberOfTouches > 1) stateManager.fail();
    })
    .onBegin((event) => {
      isDrawing.set(true);
      positions.set([convertToImagePosition(event)]);
    })
    .onUpdate((event) => {
      positions.set([...positions.get(), convertToImagePosition(event)]);
    })
    .onFinalize((event, isCompleted) => {
      isDrawing.set(false);
      if (isCompleted)
        scheduleOnRN(commitStroke, [...positions.get(), convertToImagePosition(event)]);
      else positions.set([]);
    });

  return { gesture, positions };
}
