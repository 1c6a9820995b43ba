import { clamp } from 'es-toolkit/math/clamp';
import type { ImageCrop, ImageRegion } from '@/device/image-resizer';

/** A distance in fractions of the image's width and height. */
export interface Offset {
  x: number;
  y: number;
}

export const CORNERS = [
  { name: 'topLeft', isLeft: true, isTop: true },
  { name: 'topRight', isLeft: false, isTop: true },
  { name: 'bottomLeft', isLeft: true, isTop: false },
  { name: 'bottomRight', isLeft: false, isTop: false },
] as const;

export type Corner = (typeof CORNERS)[number];

export const INITIAL_CROP: ImageCrop = {
  rotationDegrees: 0,
  region: { left: 0, top: 0, right: 1, bottom: 1 },
};

const MIN_EDGE_FRACTION = 0.15;

/** The opposite corner does not move. */
export function moveCorner(
  region: ImageRegion,
  { isLeft, isTop }: Corner,
  { x, y }: Offset,
): ImageRegion {
  const { left, top, right, bottom } = region;
  return {
    left: isLeft ? clamp(left + x, 0, right - MIN_EDGE_FRACTION) : left,
    top: isTop ? clamp(top + y, 0, bottom - MIN_EDGE_FRACTION) : top,
    right: isLeft ? right : clamp(right + x, left + MIN_EDGE_FRACTION, 1),
    bottom: isTop ? bottom : clamp(bottom + y, top + MIN_EDGE_FRACTION, 1),
  };
}

/** The region keeps its size and stays inside the image. */
export function moveRegion({ left, top, right, bottom }: ImageRegion, offset: Offset): ImageRegion {
  const x = clamp(offset.x, -left, 1 - right);
  const y = clamp(offset.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Rotates by 90° clockwise. The region keeps the same pixels. */
export function rotateCrop({ rotationDegrees, region }: ImageCrop): ImageCrop {
  const { left, top, right, bottom } = region;
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    region: { left: 1 - bottom, top: left, right: 1 - top, bottom: right },
  };
}
