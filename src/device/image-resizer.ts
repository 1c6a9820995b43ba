export interface ImageSize {
  width: number;
  height: number;
}

interface ResizeOptions {
  maxEdgePixels: number;
  mime: 'image/jpeg' | 'image/png';
}

/** Both methods reject when the platform has no decoder for the image. */
export interface ImageResizer {
  /** Reads the size without decoding the pixels. */
  measureImage(uri: string): Promise<ImageSize>;
  /** Writes an upright copy, sized by `calculateFittedSize`, to a temporary file. */
  resizeImage(
    uri: string,
    options: ResizeOptions,
  ): Promise<ImageSize & { uri: string; sizeBytes: number }>;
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
