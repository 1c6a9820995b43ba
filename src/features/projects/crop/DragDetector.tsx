import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ImageSize } from '@/device/image-resizer';
import type { Offset } from './crop-geometry';

export interface DragProps {
  /** The displayed size of the image, in points. */
  imageSize: ImageSize;
  /** Receives the movement since its previous call. */
  onDrag(offset: Offset): void;
}

export function DragDetector({
  imageSize,
  onDrag,
  children,
}: DragProps & { children: ReactElement }): ReactElement {
  const gesture = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      onDrag({ x: changeX / imageSize.width, y: changeY / imageSize.height }),
    );
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
