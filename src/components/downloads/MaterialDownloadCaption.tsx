import type { ReactElement } from 'react';
import { joinDetails } from '@/lib/join-details';
import { createMaterialTarget, hasFiles } from '@/offline/downloads/download-target';
import { Text } from '../ui/Text';
import type { MaterialDownloadProps } from './download-props';
import { DownloadStateText } from './DownloadStateText';
import { useDownloadSummary } from './use-download-summary';

/** A row's subtitle: `prefix`, then the file's size or progress. */
export function MaterialDownloadCaption({
  courseId,
  material,
  prefix,
}: MaterialDownloadProps & { prefix?: string }): ReactElement {
  const target = createMaterialTarget(courseId, material);
  const summary = useDownloadSummary(target);
  const isSavedLesson = material.type === 'text' && summary.state === 'downloaded';
  return (
    <>
      <Text variant="caption" color="muted-foreground">
        {hasFiles(target) && !isSavedLesson ? joinDetails([prefix, summary.sizeText]) : prefix}
      </Text>
      <DownloadStateText summary={summary} />
    </>
  );
}
