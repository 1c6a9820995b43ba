import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { StrokePoint } from '@/services/generated/api';
import type { DisplayedWork } from '../projects/displayed-work';
import { WorkImage } from '../projects/WorkImage';
import {
  convertToFractions,
  convertToPosition,
  MARKER_TARGET_SIZE,
  type Position,
} from './annotation-geometry';
import { AnnotationLayer, type AnnotationProps } from './AnnotationLayer';
import type { Stroke } from './annotations';
import { DrawingLayer } from './DrawingLayer';
import { useAnnotationZoom } from './use-annotation-zoom';
import { useImageSize } from './use-image-size';

const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 56;
/** ResumableZoom's long press cannot be disabled, and would cancel a stroke that starts slowly. */
const LONG_PRESS_DURATION_MS = 60_000;

interface ZoomableAnnotatedImageProps extends AnnotationProps {
  item: DisplayedWork;
  /** Names the image for screen readers. */
  label: string;
  /** A single tap on the image, outside every marker. */
  onTap?(point: StrokePoint): void;
  /** A sideways swipe on the unzoomed image: 1 for the next item, -1 for the previous one. */
  onSwipe?(step: 1 | -1): void;
  /** While set, one finger only draws, and two fingers zoom and pan. */
  onDraw?(stroke: Stroke): void;
}

/** Fills its parent, and zooms by pinch or double tap. Give each item its own `key`. */
export function ZoomableAnnotatedImage({
  item,
  label,
  onTap,
  onSwipe,
  onDraw,
  ...annotationProps
}: ZoomableAnnotatedImageProps): ReactElement {
  const { annotations, selectedId } = annotationProps;
  const { imageSize, onLayout } = useImageSize(item);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const selectedPoint = annotations.find(({ id }) => id === selectedId)?.point;
  const { onUpdate, getScale, markerStyle } = useAnnotationZoom(zoomRef, selectedPoint);

  function handleTap(position: Position): void {
    // The tap gesture also reports a touch that a marker's Pressable has handled.
    const radius = MARKER_TARGET_SIZE / 2 / getScale();
    const isOnMarker = annotations
      .map(({ point }) => convertToPosition(point, imageSize))
      .some(({ x, y }) => Math.abs(x - position.x) <= radius && Math.abs(y - position.y) <= radius);
    if (!isOnMarker) onTap?.(convertToFractions(position, imageSize));
  }

  function handlePanEnd(pan: { translationX: number; translationY: number }): void {
    const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(pan.translationY));
    if (getScale() > 1 || Math.abs(pan.translationX) < minDistance) return;
    onSwipe?.(pan.translationX < 0 ? 1 : -1);
  }

  return (
    <View className="flex-1 overflow-hidden bg-muted" onLayout={onLayout}>
      <ResumableZoom
        ref={zoomRef}
        maxScale={MAX_SCALE}
        // In `bounce` mode, a transform that interrupts the bounce leaves pan and tap disabled.
        scaleMode="clamp"
        panEnabled={!onDraw}
        tapsEnabled={!onDraw}
        longPressDuration={LONG_PRESS_DURATION_MS}
        onUpdate={onUpdate}
        onTap={handleTap}
        onPanEnd={handlePanEnd}
      >
        <View style={imageSize}>
          <View accessible role="img" aria-label={label} className="flex-1">
            <WorkImage item={item} variant="original" contentFit="contain" isZoomable />
          </View>
          <AnnotationLayer imageSize={imageSize} markerStyle={markerStyle} {...annotationProps} />
          {onDraw && <DrawingLayer imageSize={imageSize} onDraw={onDraw} />}
        </View>
      </ResumableZoom>
    </View>
  );
}
