import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import type { ImageRegion } from '@/device/image-resizer';
import type { Corner } from './crop-geometry';
import { DragDetector, type DragProps } from './DragDetector';

export const HANDLE_SIZE = 48;
const STEP_FRACTION = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CropHandleProps extends DragProps {
  corner: Corner;
  region: ImageRegion;
}

/** Its parent extends `HANDLE_SIZE / 2` beyond the image. `increment` moves the corner inwards. */
export function CropHandle({ corner, region, imageSize, onDrag }: CropHandleProps): ReactElement {
  const { t } = useTranslation();
  const { name, isLeft, isTop } = corner;

  function stepCorner({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? STEP_FRACTION : -STEP_FRACTION;
    onDrag({ x: isLeft ? step : -step, y: isTop ? step : -step });
  }

  return (
    <DragDetector imageSize={imageSize} onDrag={onDrag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`projects.crop.corners.${name}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((isLeft ? region.left : 1 - region.right) * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepCorner}
        className="absolute items-center justify-center"
        style={{
          left: (isLeft ? region.left : region.right) * imageSize.width,
          top: (isTop ? region.top : region.bottom) * imageSize.height,
          width: HANDLE_SIZE,
          height: HANDLE_SIZE,
        }}
      >
        <View className="h-6 w-6 rounded-full border-[3px] border-on-media bg-primary" />
      </View>
    </DragDetector>
  );
}
