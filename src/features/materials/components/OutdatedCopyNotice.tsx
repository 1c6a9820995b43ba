import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { isRunning } from '@/offline/downloads/download-state';
import type { MaterialFile } from '@/queries/downloads/downloads';

/** Marks the saved copy of a file that staff have replaced, until the new one is verified. */
export function OutdatedCopyNotice({ file }: { file: MaterialFile }): ReactElement {
  const { t } = useTranslation();

  function getUpdateProps(): { detail: string; onPress?(): void } {
    if (isRunning(file.state)) return { detail: t('pdf.outdated.updating') };
    if (file.state === 'waitingForConnection') return { detail: t('pdf.outdated.offline') };
    const detail = t(file.state === 'failed' ? 'pdf.outdated.retry' : 'pdf.outdated.update');
    return { detail, onPress: file.startDownload };
  }

  return (
    <Notice
      tone="warning"
      icon={ClockAlert}
      message={t('pdf.outdated.message')}
      {...getUpdateProps()}
    />
  );
}
