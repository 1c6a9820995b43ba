import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { MaterialIcon } from '@/components/MaterialIcon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeMaterial } from '@/lib/describe-material';
import { joinDetails } from '@/lib/join-details';
import type { ContentModule, Material } from '@/services/generated/api';

interface MaterialRowProps {
  courseId: string;
  material: Material;
}

function MaterialRow({ courseId, material }: MaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <ListRow
      title={material.title}
      subtitle={joinDetails([
        describeMaterial(material),
        !isOnline && material.url && t('learning.needsConnection'),
      ])}
      leading={<MaterialIcon type={material.type} />}
      hasChevron={!material.fileKey}
      onPress={() => navigation.navigate('Material', { courseId, materialId: material.id })}
    />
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
      <SectionHeader title={t('learning.materials')} />
      <ListGroup>
        {module.materials.map((material) => (
          <MaterialRow key={material.id} courseId={module.courseId} material={material} />
        ))}
      </ListGroup>
    </>
  );
}
