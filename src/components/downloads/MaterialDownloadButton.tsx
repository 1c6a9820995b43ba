import type { ReactElement } from 'react';
import { createMaterialTarget } from '@/offline/downloads/download-target';
import { useDownloadState } from '@/queries/downloads/downloads';
import type { MaterialDownloadProps } from './download-props';
import { DownloadButton } from './DownloadButton';
import { AvailableOfflineMark } from './DownloadedMark';

/** Renders nothing for a material that needs a connection. */
export function MaterialDownloadButton({
  courseId,
  material,
}: MaterialDownloadProps): ReactElement | null {
  const target = createMaterialTarget(courseId, material);
  const isSavedLesson = useDownloadState(target) === 'downloaded' && material.type === 'text';
  if (target.sources.length === 0) return null;
  return isSavedLesson ? <AvailableOfflineMark /> : <DownloadButton target={target} />;
}
