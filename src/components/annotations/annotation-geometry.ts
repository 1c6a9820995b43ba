import { clamp } from 'es-toolkit/math/clamp';
import type { CommonZoomState } from 'react-native-zoom-toolkit';
import type { StrokePoint } from '@/services/generated/api';
import { roundFraction } from '@server/features/comments/comments.rules';

export interface Size {
  width: number;
  height: number;
}

/** A position in an unzoomed view, in points. */
export interface Position {
  x: number;
  y: number;
}

/** The side of a marker's touch target, at any zoom. */
export const MARKER_TARGET_SIZE = 44;

export function convertToFractions({ x, y }: Position, { width, height }: Size): StrokePoint {
  return { x: roundFraction(clamp(x / width, 0, 1)), y: roundFraction(clamp(y / height, 0, 1)) };
}

export function convertToPosition({ x, y }: StrokePoint, { width, height }: Size): Position {
  return { x: x * width, y: y * height };
}

/** An SVG path that curves through the midpoints of `positions`, from the first to the last. */
export function buildStrokePath(positions: Position[]): string {
  'worklet';
  return positions
    .map(({ x, y }, index) => {
      const next = positions[index + 1];
      if (index === 0) return `M${x} ${y}`;
      return next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`;
    })
    .join('');
}

/** The nearest transform at the current scale that has the marker at `point` inside the container. */
export function calculateRevealTransform(
  point: StrokePoint,
  { scale, translateX, translateY, childSize, containerSize }: CommonZoomState<number>,
): Record<'scale' | 'translateX' | 'translateY', number> {
  function clampTranslation(translation: number, fraction: number, side: keyof Size): number {
    const offset = (fraction - 0.5) * childSize[side] * scale;
    const maxOffset = Math.max(containerSize[side] / 2 - MARKER_TARGET_SIZE, 0);
    return clamp(translation, -maxOffset - offset, maxOffset - offset);
  }

  return {
    scale,
    translateX: clampTranslation(translateX, point.x, 'width'),
    translateY: clampTranslation(translateY, point.y, 'height'),
  };
}
