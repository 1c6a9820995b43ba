import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaterialDownloadProps } from '@/components/downloads/download-props';
import { MaterialDownloadButton } from '@/components/downloads/MaterialDownloadButton';
import { MaterialDownloadCaption } from '@/components/downloads/MaterialDownloadCaption';
import { ModuleDownloadHeader } from '@/components/downloads/ModuleDownloadHeader';
import { EmptyState } from '@/components/layout/EmptyState';
import { MaterialIcon } from '@/components/MaterialIcon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeMaterial } from '@/lib/describe-material';
import { joinDetails } from '@/lib/join-details';
import type { ContentModule } from '@/services/generated/api';

function MaterialRow({ courseId, material }: MaterialDownloadProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isExternal = material.url !== null;
  const description = joinDetails([
    describeMaterial(material),
    isExternal && !isOnline && t('learning.needsConnection'),
  ]);
  return (
    <ListRow
      title={material.title}
      leading={<MaterialIcon type={material.type} />}
      hasChevron={isExternal}
      control={!isExternal && <MaterialDownloadButton courseId={courseId} material={material} />}
      onPress={() => navigation.navigate('Material', { courseId, materialId: material.id })}
    >
      <MaterialDownloadCaption courseId={courseId} material={material} prefix={description} />
    </ListRow>
  );
}

export function MaterialList({ module }: { module: ContentModule }): ReactElement {
  const { t } = useTranslation();
  if (module.materials.length === 0) {
    return (
      <EmptyState
        icon={Files}
        title={t('learning.noMaterialsTitle')}
        description={t('learning.noMaterialsDescription')}
      />
    );
  }
  return (
    <>
      <ModuleDownloadHeader
        title={t('learning.materials')}
        courseId={module.courseId}
        module={module}
      />
      <ListGroup>
        {module.materials.map((material) => (
          <MaterialRow key={material.id} courseId={module.courseId} material={material} />
        ))}
      </ListGroup>
    </>
  );
}
