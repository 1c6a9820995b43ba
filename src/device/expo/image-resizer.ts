import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Image } from 'react-native';
import {
  calculateCropRectangle,
  calculateFittedSize,
  JPEG_QUALITY,
  type ImageFile,
  type ImageResizer,
  type OutputMime,
} from '../image-resizer';

async function saveImage(
  image: ImageRef,
  mime: OutputMime,
): Promise<Pick<ImageFile, 'uri' | 'sizeBytes'>> {
  const format = mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri, sizeBytes: new File(uri).size };
}

export const expoImageResizer: ImageResizer = {
  measureImage: (uri) => Image.getSize(uri),
  async resizeImage(uri, { maxEdgePixels, mime }) {
    const context = ImageManipulator.manipulate(uri);
    let uprightImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      uprightImage = await context.renderAsync();
      const { width, height } = calculateFittedSize(uprightImage, maxEdgePixels);
      // Android scales bilinearly, which gives a weave moiré when one step more than halves it.
      if (uprightImage.width > width * 2) context.resize({ width: width * 2, height: height * 2 });
      resizedImage = await context.resize({ width, height }).renderAsync();
      return { ...(await saveImage(resizedImage, mime)), width, height };
    } finally {
      // Otherwise each bitmap of a batch stays in memory until the next garbage collection.
      resizedImage?.release();
      uprightImage?.release();
      context.release();
    }
  },
  async cropImage(uri, { rotationDegrees, region, mime }) {
    const context = ImageManipulator.manipulate(uri);
    let rotatedImage: ImageRef | undefined;
    let croppedImage: ImageRef | undefined;
    try {
      // iOS rounds the rotated size down, so the rectangle is based on the rendered image.
      rotatedImage = await context.rotate(rotationDegrees).renderAsync();
      const { originX, originY, ...size } = calculateCropRectangle(rotatedImage, region);
      croppedImage = await context.crop({ originX, originY, ...size }).renderAsync();
      return { ...(await saveImage(croppedImage, mime)), ...size };
    } finally {
      croppedImage?.release();
      rotatedImage?.release();
      context.release();
    }
  },
};
