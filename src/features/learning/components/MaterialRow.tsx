import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MaterialDownloadProps } from '@/components/downloads/download-props';
import { MaterialDownloadButton } from '@/components/downloads/MaterialDownloadButton';
import { MaterialDownloadCaption } from '@/components/downloads/MaterialDownloadCaption';
import { MaterialChangeBadge } from '@/components/notifications/ChangeBadges';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { describeMaterial } from '@/domain/describe-material';
import { calculateViewedFraction } from '@/domain/material-position';
import { useIsOnline } from '@/hooks/use-is-online';
import { joinDetails } from '@/lib/join-details';
import type { MaterialPosition } from '@/services/generated/api';
import { MaterialThumbnail } from './MaterialThumbnail';

interface MaterialRowProps extends MaterialDownloadProps {
  /** Undefined until the student opens the material. */
  savedPosition: MaterialPosition | undefined;
}

function FinishedMark(): ReactElement {
  return (
    <View className="absolute -bottom-1 -right-1 h-5 w-5 items-center justify-center rounded-full border-2 border-card bg-primary">
      <Icon icon={Check} size={12} color="primary-foreground" />
    </View>
  );
}

export function MaterialRow({ courseId, material, savedPosition }: MaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isExternal = material.url !== null;
  const viewedFraction =
    savedPosition?.isFinished === false
      ? calculateViewedFraction(material, savedPosition.position)
      : null;
  const description = joinDetails([
    describeMaterial(material, savedPosition),
    isExternal && !isOnline && t('learning.needsConnection'),
  ]);

  return (
    <ListRow
      title={material.title}
      leading={
        <View>
          <MaterialThumbnail material={material} />
          {savedPosition?.isFinished && <FinishedMark />}
        </View>
      }
      hasChevron={isExternal}
      control={!isExternal && <MaterialDownloadButton courseId={courseId} material={material} />}
      onPress={() => navigation.navigate('Material', { courseId, materialId: material.id })}
    >
      <MaterialDownloadCaption courseId={courseId} material={material} prefix={description} />
      <MaterialChangeBadge material={material} />
      {viewedFraction !== null && (
        <ProgressBar
          percent={viewedFraction * 100}
          label={t('learning.materialProgress')}
          className="mt-1 h-1"
        />
      )}
    </ListRow>
  );
}
