import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImageRegion } from '@/device/image-resizer';
import { DragDetector, type DragProps } from './DragDetector';

/** Dims the image outside `region`, and draws a movable grid of thirds inside it. */
export function CropFrame({
  region,
  imageSize,
  onDrag,
}: DragProps & { region: ImageRegion }): ReactElement {
  const left = region.left * imageSize.width;
  const top = region.top * imageSize.height;
  const right = (1 - region.right) * imageSize.width;
  const bottom = (1 - region.bottom) * imageSize.height;

  return (
    <>
      <View className="absolute inset-x-0 top-0 bg-scrim" style={{ height: top }} />
      <View className="absolute inset-x-0 bottom-0 bg-scrim" style={{ height: bottom }} />
      <View className="absolute left-0 bg-scrim" style={{ top, bottom, width: left }} />
      <View className="absolute right-0 bg-scrim" style={{ top, bottom, width: right }} />
      <DragDetector imageSize={imageSize} onDrag={onDrag}>
        <View className="absolute border-2 border-on-media" style={{ left, top, right, bottom }}>
          <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-on-media opacity-60" />
          <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-on-media opacity-60" />
        </View>
      </DragDetector>
    </>
  );
}
