import type { ReactElement } from 'react';
import { createModuleTarget } from '@/offline/downloads/download-target';
import { useDownloadState } from '@/queries/downloads/downloads';
import type { ModuleDownloadProps } from './download-props';
import { DownloadButton } from './DownloadButton';

/** Renders nothing for a module that has nothing left to download. */
export function ModuleDownloadButton({
  courseId,
  module,
}: ModuleDownloadProps): ReactElement | null {
  const target = createModuleTarget(courseId, module);
  const isDownloaded = useDownloadState(target) === 'downloaded';
  return isDownloaded || target.sources.length === 0 ? null : <DownloadButton target={target} />;
}
