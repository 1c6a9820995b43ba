import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { mergeClasses } from '@/lib/class-names';
import type { StrokePoint } from '@/services/generated/api';
import type { DisplayedWork } from '../projects/displayed-work';
import { WorkImage } from '../projects/WorkImage';
import { convertToFractions, type Position } from './annotation-geometry';
import { AnnotationLayer, type AnnotationProps } from './AnnotationLayer';
import type { Stroke } from './annotations';
import { UnfinishedStroke } from './UnfinishedStroke';
import { useAnnotationZoom } from './use-annotation-zoom';
import { useDrawingGesture } from './use-drawing-gesture';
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
  onSwipe?(direction: 1 | -1): void;
  /** While set, one finger only draws, and two fingers zoom and pan. */
  onDraw?(stroke: Stroke): void;
  /** Leaves a drag on the unzoomed image to the scroll view, and so disables `onSwipe`. */
  isInScrollView?: boolean;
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
  isInScrollView,
  className,
}: ZoomableAnnotatedImageProps): ReactElement {
  const { imageSize, onLayout } = useImageSize(item);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const isMarkerPressedRef = useRef(false);
  const selectedPoint = annotations.find(({ id }) => id === selectedId)?.point;
  const { onUpdate, zoomState, markerStyle } = useAnnotationZoom(zoomRef, selectedPoint);
  const { gesture, positions } = useDrawingGesture(zoomState, imageSize, onDraw);
  const [settledScale, setSettledScale] = useState(1);
  const layerProps = { imageSize, scale: settledScale };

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

  /** Also runs for a pan that a second finger or the system's back gesture has cancelled. */
  function handlePanEnd(pan: { state: State; translationX: number; translationY: number }): void {
    if (pan.state !== State.END) return;
    const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(pan.translationY));
    if (zoomState.scale.get() > 1 || Math.abs(pan.translationX) < minDistance) return;
    onSwipe?.(pan.translationX < 0 ? 1 : -1);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className={mergeClasses('flex-1 overflow-hidden bg-muted', className)}
        onLayout={onLayout}
      >
        <ResumableZoom
          ref={zoomRef}
          maxScale={MAX_SCALE}
          // In `bounce` mode, a transform that interrupts the bounce leaves pan and tap disabled.
          scaleMode="clamp"
          panEnabled={!onDraw && (!isInScrollView || settledScale > 1)}
          tapsEnabled={!onDraw}
          longPressDuration={LONG_PRESS_DURATION_MS}
          onUpdate={onUpdate}
          onTap={handleTap}
          onPanEnd={handlePanEnd}
          onGestureEnd={() => setSettledScale(zoomState.scale.get())}
        >
          <View style={imageSize} onStartShouldSetResponderCapture={handleTouchStart}>
            <View accessible role="img" aria-label={label} className="flex-1">
              <WorkImage item={item} variant="original" contentFit="contain" isZoomable />
            </View>
            <AnnotationLayer
              {...layerProps}
              markerStyle={markerStyle}
              annotations={annotations}
              selectedId={selectedId}
              onSelect={onSelect && handleMarkerPress}
            />
            {onDraw && <UnfinishedStroke {...layerProps} positions={positions} />}
          </View>
        </ResumableZoom>
      </View>
    </GestureDetector>
  );
}
