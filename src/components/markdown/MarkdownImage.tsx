import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCode } from '@/lib/app-error';
import { useSavedFile } from '@/queries/files/files';
import type { MaterialImage } from '@/services/generated/api';
import { StoredImage } from '../StoredImage';
import { Notice } from '../ui/Notice';
import type { ImageContent } from './markdown-blocks';

const DEFAULT_ASPECT_RATIO = 4 / 3;

export type ImageMetadata = Pick<MaterialImage, 'fileKey' | 'width' | 'height' | 'thumbhash'>;

interface MarkdownImageProps {
  image: ImageContent;
  metadata?: ImageMetadata;
}

export function MarkdownImage({ image, metadata }: MarkdownImageProps): ReactElement {
  const { t } = useTranslation();
  const reference = { fileKey: image.fileKey, variant: 'original' } as const;
  // Disabled, because `StoredImage` decides whether the file is fetched.
  const { error, refetch } = useSavedFile(reference, false);
  const { width, height, thumbhash } = metadata ?? {};

  return (
    <View
      className="justify-center overflow-hidden rounded-input bg-muted p-4"
      style={{ aspectRatio: width && height ? width / height : DEFAULT_ASPECT_RATIO }}
    >
      <StoredImage {...reference} thumbhash={thumbhash} label={image.alt} contentFit="contain" />
      {error &&
        (getErrorCode(error) === 'offline' ? (
          <Notice tone="neutral" icon={ImageOff} message={t('materials.text.imageNotSaved')} />
        ) : (
          <Notice
            tone="neutral"
            icon={ImageOff}
            message={t('materials.text.imageError')}
            detail={t('common.retry')}
            onPress={refetch}
          />
        ))}
    </View>
  );
}
