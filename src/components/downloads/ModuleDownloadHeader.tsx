import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createModuleTarget } from '@/offline/downloads/download-target';
import { useDownloadState } from '@/queries/downloads/downloads';
import { SectionHeader } from '../ui/SectionHeader';
import type { ModuleDownloadProps } from './download-props';
import { DownloadSheet } from './DownloadSheet';

/** The heading of a module's materials, with the action that downloads all of them. */
export function ModuleDownloadHeader({
  title,
  courseId,
  module,
}: ModuleDownloadProps & { title: string }): ReactElement {
  const { t } = useTranslation();
  const target = createModuleTarget(courseId, module);
  const state = useDownloadState(target);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (target.sources.length === 0) return <SectionHeader title={title} />;

  const label =
    state === 'notDownloaded' ? t('downloads.action.downloadAll') : t(`downloads.state.${state}`);
  return (
    <>
      <SectionHeader title={title} action={{ label, onPress: () => setIsSheetOpen(true) }} />
      <DownloadSheet target={target} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
