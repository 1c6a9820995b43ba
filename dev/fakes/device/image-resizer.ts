import { calculateFittedSize, type ImageResizer, type ImageSize } from '@/device/image-resizer';
import { readTemporaryFile, writeTemporaryFile } from './temporary-files';

const RESIZED_IMAGE_BYTES = 900_000;

async function measureImage(uri: string): Promise<ImageSize> {
  const { width, height, isDecodable } = readTemporaryFile(uri);
  if (!isDecodable) throw new Error(`no decoder for image ${uri}`);
  return { width, height };
}

export function createFakeImageResizer(directory: string): ImageResizer {
  return {
    measureImage,
    async resizeImage(uri, { maxEdgePixels, mime }) {
      const size = calculateFittedSize(await measureImage(uri), maxEdgePixels);
      const result = { ...size, sizeBytes: RESIZED_IMAGE_BYTES };
      return { ...result, uri: writeTemporaryFile(directory, { ...result, mime }) };
    },
  };
}
