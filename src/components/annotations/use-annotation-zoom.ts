import { useEffect, type RefObject } from 'react';
import { useAnimatedReaction, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  useTransformationState,
  type CommonZoomState,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import useLatestCallback from 'use-latest-callback';
import type { StrokePoint } from '@/services/generated/api';
import { calculateRevealTransform } from './annotation-geometry';
import type { MarkerStyle } from './AnnotationMarker';

interface AnnotationZoom {
  onUpdate(state: CommonZoomState<number>): void;
  zoomState: CommonZoomState<SharedValue<number>>;
  /** Cancels the zoom's scale, so that a marker keeps its size. */
  markerStyle: MarkerStyle;
}

/** Follows a `ResumableZoom`, and pans it to keep `selectedPoint` visible, also when it is resized. */
export function useAnnotationZoom(
  zoomRef: RefObject<ResumableZoomRefType | null>,
  selectedPoint: StrokePoint | undefined,
): AnnotationZoom {
  const { onUpdate, state } = useTransformationState('common');
  const { scale, containerSize, childSize } = state;
  const markerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));

  const revealSelection = useLatestCallback(() => {
    const zoomState = zoomRef.current?.getState();
    if (!zoomState || zoomState.scale === 1) return;
    // This also clamps the translation, which ResumableZoom does not do after a resize.
    zoomRef.current?.setTransformState(
      selectedPoint ? calculateRevealTransform(selectedPoint, zoomState) : zoomState,
    );
  });

  useEffect(revealSelection, [revealSelection, selectedPoint?.x, selectedPoint?.y]);
  // ResumableZoom stores its sizes on the UI thread, so `onLayout` would read the previous ones.
  useAnimatedReaction(
    () => `${containerSize.width.get()} ${containerSize.height.get()} ${childSize.width.get()}`,
    (sizes, previousSizes) => {
      if (sizes !== previousSizes) scheduleOnRN(revealSelection);
    },
  );

  return { onUpdate, zoomState: state, markerStyle };
}
