import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberMarker, type MarkerStatus } from '@/components/ui/NumberMarker';
import { findCurrentModule, getModuleNumber, type ModuleProps } from '../content-selectors';

function getModuleStatus({ content, module }: ModuleProps): MarkerStatus {
  if (module.completedAt) return 'completed';
  return module === findCurrentModule(content) ? 'current' : 'open';
}

export function ModuleMarker({ content, module }: ModuleProps): ReactElement {
  const { t } = useTranslation();
  const status = getModuleStatus({ content, module });
  const number = getModuleNumber(content, module);
  const label = t(`learning.moduleStatus.${status}`, { number });
  return <NumberMarker number={number} status={status} label={label} />;
}
