import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { getAspectRatio, type DisplayedWork } from '@/components/projects/displayed-work';
import { WorkImage } from '@/components/projects/WorkImage';
import { calculateRotatedSize, type ImageCrop, type ImageRegion } from '@/device/image-resizer';
import { CORNERS, moveCorner, moveRegion } from './crop-geometry';
import { CropFrame } from './CropFrame';
import { CropHandle, HANDLE_SIZE } from './CropHandle';

interface CropCanvasProps {
  item: DisplayedWork;
  crop: ImageCrop;
  onRegionChange(updateRegion: (region: ImageRegion) => ImageRegion): void;
}

export function CropCanvas({ item, crop, onRegionChange }: CropCanvasProps): ReactElement {
  const { rotationDegrees } = crop;
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const proportions = calculateRotatedSize(
    { width: getAspectRatio(item), height: 1 },
    rotationDegrees,
  );
  const imageSize = fitContainer(proportions.width / proportions.height, {
    width: Math.max(1, containerSize.width - HANDLE_SIZE),
    height: Math.max(1, containerSize.height - HANDLE_SIZE),
  });
  const imageStyle = {
    ...calculateRotatedSize(imageSize, rotationDegrees),
    transform: [{ rotate: `${rotationDegrees}deg` }],
  };

  return (
    <View
      // The margin keeps the handles away from the system's back gesture.
      className="mx-3 flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      {/* Android delivers no touch outside a parent's bounds, so the padding contains the handles. */}
      <View style={{ padding: HANDLE_SIZE / 2 }}>
        <View className="items-center justify-center" style={imageSize}>
          <View style={imageStyle}>
            <WorkImage item={item} variant="original" contentFit="contain" />
          </View>
          <CropFrame
            region={crop.region}
            imageSize={imageSize}
            onDrag={(offset) => onRegionChange((region) => moveRegion(region, offset))}
          />
        </View>
        {CORNERS.map((corner) => (
          <CropHandle
            key={corner.name}
            corner={corner}
            region={crop.region}
            imageSize={imageSize}
            onDrag={(offset) => onRegionChange((region) => moveCorner(region, corner, offset))}
          />
        ))}
      </View>
    </View>
  );
}
