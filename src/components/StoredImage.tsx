import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FileReference } from '@/offline/files/saved-files';
import { useImageUri } from '@/queries/files/files';

interface StoredImageProps extends FileReference {
  thumbhash?: string | null;
  /** Omit when nearby text already describes the image. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Shows the thumbnail until the original is on the phone. */
  isProgressive?: boolean;
  /** Decodes every pixel, instead of only as many as the view has. */
  isZoomable?: boolean;
  onLoad?(): void;
}

/** Fills its parent with a server image, or with the local copy of one that is still uploading. */
export function StoredImage({
  thumbhash,
  label = '',
  contentFit = 'cover',
  isProgressive,
  isZoomable,
  onLoad,
  ...reference
}: StoredImageProps): ReactElement {
  const uri = useImageUri(reference, isProgressive);
  return (
    <Image
      source={uri}
      placeholder={thumbhash ? { thumbhash } : undefined}
      // A thumbhash only approximates the aspect ratio, so `contain` would leave bands.
      placeholderContentFit="cover"
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      recyclingKey={reference.fileKey}
      // The file is already on disk, in the directory that is deleted when the user signs out.
      cachePolicy="memory"
      transition={150}
      onLoad={onLoad}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
