import type { ReactElement } from 'react';
import { createModuleTarget } from '@/offline/downloads/download-target';
import type { ModuleDownloadProps } from './download-props';
import { DownloadButton } from './DownloadButton';
import { AvailableOfflineMark } from './DownloadedMark';

/** Renders nothing for a module that has no content to use offline. */
export function ModuleDownloadButton({
  courseId,
  module,
}: ModuleDownloadProps): ReactElement | null {
  const target = createModuleTarget(courseId, module);
  if (target.sources.length > 0) return <DownloadButton target={target} />;
  return module.materials.some(({ type }) => type === 'text') ? <AvailableOfflineMark /> : null;
}
