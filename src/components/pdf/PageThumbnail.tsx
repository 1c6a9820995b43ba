import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { Text } from '../ui/Text';
import { appendPageLabel } from './page-labels';
import type { RequestThumbnail, Thumbnail } from './use-thumbnail-source';

interface PageThumbnailProps {
  pageNumber: number;
  pageLabels: string[];
  isCurrent: boolean;
  requestThumbnail: RequestThumbnail;
  onPress(): void;
}

export function PageThumbnail({
  pageNumber,
  pageLabels,
  isCurrent,
  requestThumbnail,
  onPress,
}: PageThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const [thumbnail, setThumbnail] = useState<Thumbnail>();
  useEffect(() => requestThumbnail(pageNumber, setThumbnail), [requestThumbnail, pageNumber]);

  return (
    <Pressable
      role="button"
      aria-label={appendPageLabel(t('pdf.pageName', { pageNumber }), pageLabels, pageNumber)}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      className="gap-1 px-1 pb-3 active:opacity-60"
    >
      <View
        className={mergeClasses(
          'rounded-lg border-2 bg-muted p-1',
          isCurrent ? 'border-primary' : 'border-muted',
        )}
        style={{ aspectRatio: 0.73 }}
      >
        {/* A recycled cell still holds the thumbnail of its previous page. */}
        {thumbnail?.pageNumber === pageNumber && (
          <Image
            accessibilityLabel=""
            source={{ uri: thumbnail.uri }}
            cachePolicy="none"
            contentFit="contain"
            style={{ flex: 1 }}
          />
        )}
      </View>
      <Text
        variant="caption"
        color={isCurrent ? 'primary' : 'muted-foreground'}
        numberOfLines={2}
        className="text-center font-semibold"
      >
        {appendPageLabel(String(pageNumber), pageLabels, pageNumber)}
      </Text>
    </Pressable>
  );
}
