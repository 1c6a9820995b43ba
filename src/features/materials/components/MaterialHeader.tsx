import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getMaterialIndex, type MaterialViewProps } from '../material-view';

interface MaterialHeaderProps extends Pick<MaterialViewProps, 'module' | 'material'> {
  actions: ReactNode;
}

export function MaterialHeader({ module, material, actions }: MaterialHeaderProps): ReactElement {
  const { t } = useTranslation();
  const number = getMaterialIndex(module, material) + 1;
  return (
    <ScreenHeader
      title={module.title}
      subtitle={t('materials.position', { number, count: module.materials.length })}
      actions={actions}
    />
  );
}
