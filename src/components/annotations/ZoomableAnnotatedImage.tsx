import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { mergeClasses } from '@/lib/class-names';
import type { StrokePoint } from '@/services/generated/api';
import type { DisplayedWork } from '../projects/displayed-work';
import { WorkImage } from '../projects/WorkImage';
import { convertToFractions, type Position } from './annotation-geometry';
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
  className?: string;
}

/** Fills its parent, and zooms by pinch or double tap. Give each item its own `key`. */
export function ZoomableAnnotatedImage({
  item,
  label,
  onTap,
  onSwipe,
  onDraw,
  annotations,
  selectedId,
  onSelect,
  className,
}: ZoomableAnnotatedImageProps): ReactElement {
  const { imageSize, onLayout } = useImageSize(item);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const isMarkerPressedRef = useRef(false);
  const selectedPoint = annotations.find(({ id }) => id === selectedId)?.point;
  const { onUpdate, getScale, markerStyle } = useAnnotationZoom(zoomRef, selectedPoint);

  function handleTouchStart(): false {
    isMarkerPressedRef.current = false;
    return false;
  }

  function handleMarkerPress(id: string): void {
    isMarkerPressedRef.current = true;
    onSelect?.(id);
  }

  /** Runs once a double tap is ruled out, also for a touch that has pressed a marker by then. */
  function handleTap(position: Position): void {
    if (!isMarkerPressedRef.current) onTap?.(convertToFractions(position, imageSize));
  }

  function handlePanEnd(pan: { translationX: number; translationY: number }): void {
    const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(pan.translationY));
    if (getScale() > 1 || Math.abs(pan.translationX) < minDistance) return;
    onSwipe?.(pan.translationX < 0 ? 1 : -1);
  }

  return (
    <View
      className={mergeClasses('flex-1 overflow-hidden bg-muted', className)}
      onLayout={onLayout}
    >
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
        <View style={imageSize} onStartShouldSetResponderCapture={handleTouchStart}>
          <View accessible role="img" aria-label={label} className="flex-1">
            <WorkImage item={item} variant="original" contentFit="contain" isZoomable />
          </View>
          <AnnotationLayer
            imageSize={imageSize}
            markerStyle={markerStyle}
            annotations={annotations}
            selectedId={selectedId}
            onSelect={onSelect && handleMarkerPress}
          />
          {onDraw && <DrawingLayer imageSize={imageSize} onDraw={onDraw} />}
        </View>
      </ResumableZoom>
    </View>
  );
}
