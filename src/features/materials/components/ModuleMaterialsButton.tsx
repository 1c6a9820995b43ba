import { StackActions, useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MaterialIcon } from '@/components/MaterialIcon';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { describeMaterial } from '@/domain/describe-material';
import type { MaterialViewProps } from '../material-view';

/** Opens a sheet that switches to another material of the module. */
export function ModuleMaterialsButton({
  module,
  material: currentMaterial,
}: Pick<MaterialViewProps, 'module' | 'material'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('materials.moduleMaterials');

  function openMaterial(materialId: string): void {
    setIsOpen(false);
    if (materialId === currentMaterial.id) return;
    navigation.dispatch(
      StackActions.replace('Material', { courseId: module.courseId, materialId }),
    );
  }

  return (
    <>
      <IconButton icon={List} label={title} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {module.materials.map((material) => (
            <ListRow
              key={material.id}
              title={material.title}
              subtitle={describeMaterial(material)}
              leading={<MaterialIcon type={material.type} />}
              hasChevron={material.id !== currentMaterial.id}
              onPress={() => openMaterial(material.id)}
            >
              {material.id === currentMaterial.id && (
                <Badge tone="primary" label={t('materials.currentMaterial')} className="mt-1" />
              )}
            </ListRow>
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
