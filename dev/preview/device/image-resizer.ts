import { calculateFittedSize, JPEG_QUALITY, type ImageResizer } from '@/device/image-resizer';

function loadImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`the browser cannot decode image ${uri}`));
    image.src = uri;
  });
}

/** A canvas applies the image's orientation and converts its colours to sRGB. */
export const browserImageResizer: ImageResizer = {
  async measureImage(uri) {
    const { width, height } = await loadImage(uri);
    return { width, height };
  },
  async resizeImage(uri, { maxEdgePixels, mime }) {
    const image = await loadImage(uri);
    const { width, height } = calculateFittedSize(image, maxEdgePixels);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: mime, quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size, width, height };
  },
};
