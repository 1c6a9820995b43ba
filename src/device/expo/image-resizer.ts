import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { calculateFittedSize, JPEG_QUALITY, type ImageResizer } from '../image-resizer';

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

      const format = mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
      const result = await resizedImage.saveAsync({ format, compress: JPEG_QUALITY });
      return { uri: result.uri, sizeBytes: new File(result.uri).size, width, height };
    } finally {
      // Otherwise each bitmap of a batch stays in memory until the next garbage collection.
      resizedImage?.release();
      uprightImage?.release();
      context.release();
    }
  },
};
