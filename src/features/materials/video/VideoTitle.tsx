import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MaterialDownloadProps } from '@/components/downloads/download-props';
import { MaterialDownloadButton } from '@/components/downloads/MaterialDownloadButton';
import { MaterialDownloadCaption } from '@/components/downloads/MaterialDownloadCaption';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { describeMaterial } from '@/domain/describe-material';
import { useOpenUrl } from '@/hooks/use-open-url';
import { isLongTitle } from '@/components/layout/is-long-title';
import { useMaterialFile } from '@/queries/downloads/downloads';

/** The title, with the button that downloads an uploaded video or opens one in YouTube. */
export function VideoTitle({ courseId, material }: MaterialDownloadProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { path } = useMaterialFile(courseId, material);
  const { title, url } = material;
  const fileCaption = path ? t('materials.video.saved') : describeMaterial(material);

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={isLongTitle(title) ? 'subheading' : 'heading'}>
          {title}
        </Text>
        <MaterialDownloadCaption
          courseId={courseId}
          material={material}
          prefix={url ? t('materials.youTube.notDownloadable') : fileCaption}
        />
      </View>
      {url ? (
        <IconButton
          icon={ExternalLink}
          label={t('materials.youTube.open')}
          onPress={() => openUrl(url)}
        />
      ) : (
        <View className="rounded-full bg-muted">
          <MaterialDownloadButton courseId={courseId} material={material} />
        </View>
      )}
    </View>
  );
}
