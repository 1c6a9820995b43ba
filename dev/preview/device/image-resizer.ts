import {
  calculateCropRectangle,
  calculateFittedSize,
  calculateRotatedSize,
  JPEG_QUALITY,
  type ImageFile,
  type ImageResizer,
  type ImageSize,
} from '@/device/image-resizer';

function loadImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`the browser cannot decode image ${uri}`));
    image.src = uri;
  });
}

async function renderImage(
  { width, height }: ImageSize,
  mime: string,
  drawContent: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<ImageFile> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  drawContent(context);
  const blob = await canvas.convertToBlob({ type: mime, quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), sizeBytes: blob.size, width, height };
}

/** A canvas applies the image's orientation and converts its colours to sRGB. */
export const browserImageResizer: ImageResizer = {
  async measureImage(uri) {
    const { width, height } = await loadImage(uri);
    return { width, height };
  },
  async resizeImage(uri, { maxEdgePixels, mime }) {
    const image = await loadImage(uri);
    const size = calculateFittedSize(image, maxEdgePixels);
    return renderImage(size, mime, (context) =>
      context.drawImage(image, 0, 0, size.width, size.height),
    );
  },
  async cropImage(uri, { rotationDegrees, region, mime }) {
    const image = await loadImage(uri);
    const rotatedSize = calculateRotatedSize(image, rotationDegrees);
    const { originX, originY, ...size } = calculateCropRectangle(rotatedSize, region);
    return renderImage(size, mime, (context) => {
      context.translate(rotatedSize.width / 2 - originX, rotatedSize.height / 2 - originY);
      context.rotate((rotationDegrees * Math.PI) / 180);
      context.drawImage(image, -image.width / 2, -image.height / 2);
    });
  },
};
