import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModuleDownloadHeader } from '@/components/downloads/ModuleDownloadHeader';
import { EmptyState } from '@/components/layout/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { findPosition } from '@/domain/material-position';
import type { ModuleProps } from '../content-selectors';
import { MaterialRow } from './MaterialRow';

export function MaterialList({ content, module }: ModuleProps): ReactElement {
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
          <MaterialRow
            key={material.id}
            courseId={module.courseId}
            material={material}
            savedPosition={findPosition(content, material.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
