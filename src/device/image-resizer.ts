export interface ImageSize {
  width: number;
  height: number;
}

/** The edges of a part of an image, as fractions of its width and height. */
export type ImageRegion = Record<'left' | 'top' | 'right' | 'bottom', number>;

export interface ImageCrop {
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
  /** Relative to the rotated image. */
  region: ImageRegion;
}

export interface ImageFile extends ImageSize {
  uri: string;
  sizeBytes: number;
}

export type OutputMime = 'image/jpeg' | 'image/png';

/** Every method rejects when the platform has no decoder for the image. */
export interface ImageResizer {
  /** Reads the size without decoding the pixels. */
  measureImage(uri: string): Promise<ImageSize>;
  /** Writes an upright copy, sized by `calculateFittedSize`, to a temporary file. */
  resizeImage(
    uri: string,
    options: { maxEdgePixels: number; mime: OutputMime },
  ): Promise<ImageFile>;
  /** Rotates an upright copy, then writes its `region` to a temporary file. */
  cropImage(uri: string, options: ImageCrop & { mime: OutputMime }): Promise<ImageFile>;
}

export const JPEG_QUALITY = 0.92;

/** Scales a size down until its long edge is `maxEdgePixels`. It never scales up. */
export function calculateFittedSize(
  { width, height }: ImageSize,
  maxEdgePixels: number,
): ImageSize {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  const scaleEdge = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

export function calculateRotatedSize(
  { width, height }: ImageSize,
  rotationDegrees: number,
): ImageSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns whole pixels inside the image, at least 1 × 1. Android throws for any other rectangle. */
export function calculateCropRectangle(
  { width, height }: ImageSize,
  region: ImageRegion,
): ImageSize & { originX: number; originY: number } {
  const originX = Math.min(width - 1, Math.round(region.left * width));
  const originY = Math.min(height - 1, Math.round(region.top * height));
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(region.right * width) - originX),
    height: Math.max(1, Math.round(region.bottom * height) - originY),
  };
}
