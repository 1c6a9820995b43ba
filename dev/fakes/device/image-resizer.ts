import {
  calculateCropRectangle,
  calculateFittedSize,
  calculateRotatedSize,
  type ImageFile,
  type ImageResizer,
  type ImageSize,
} from '@/device/image-resizer';
import { readTemporaryFile, writeTemporaryFile } from './temporary-files';

const RESIZED_IMAGE_BYTES = 900_000;

async function measureImage(uri: string): Promise<ImageSize> {
  const { width, height, isDecodable } = readTemporaryFile(uri);
  if (!isDecodable) throw new Error(`no decoder for image ${uri}`);
  return { width, height };
}

export function createFakeImageResizer(directory: string): ImageResizer {
  function writeImage({ width, height }: ImageSize, mime: string): ImageFile {
    const result = { width, height, sizeBytes: RESIZED_IMAGE_BYTES };
    return { ...result, uri: writeTemporaryFile(directory, { ...result, mime }) };
  }

  return {
    measureImage,
    async resizeImage(uri, { maxEdgePixels, mime }) {
      return writeImage(calculateFittedSize(await measureImage(uri), maxEdgePixels), mime);
    },
    async cropImage(uri, { rotationDegrees, region, mime }) {
      const rotatedSize = calculateRotatedSize(await measureImage(uri), rotationDegrees);
      return writeImage(calculateCropRectangle(rotatedSize, region), mime);
    },
  };
}
