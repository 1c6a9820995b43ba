import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DownloadState } from '@/offline/downloads/download-state';
import { createModuleTarget, hasFiles } from '@/offline/downloads/download-target';
import { useDownloadState } from '@/queries/downloads/downloads';
import { SectionHeader } from '../ui/SectionHeader';
import type { ModuleDownloadProps } from './download-props';
import { describePartialModule } from './download-text';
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
  if (!hasFiles(target)) return <SectionHeader title={title} />;

  const labels: Partial<Record<DownloadState, string>> = {
    notDownloaded: t('downloads.action.downloadAll'),
    downloaded: describePartialModule(target, module),
  };
  const label = labels[state] ?? t(`downloads.state.${state}`);
  return (
    <>
      <SectionHeader title={title} action={{ label, onPress: () => setIsSheetOpen(true) }} />
      <DownloadSheet target={target} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
