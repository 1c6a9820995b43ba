import { useTranslation } from 'react-i18next';
import { createModuleTarget } from '@/offline/downloads/download-target';
import { useDownloadState } from '@/queries/downloads/downloads';
import type { ContentModule } from '@/services/generated/api';
import { describePartialModule } from './download-text';

/** The detail that replaces the download button in a downloaded module's row. */
export function useModuleAvailability(module: ContentModule): string | undefined {
  const { t } = useTranslation();
  const target = createModuleTarget(module.courseId, module);
  if (useDownloadState(target) !== 'downloaded') return undefined;
  return describePartialModule(target, module) ?? t('downloads.whollyOnPhone');
}
