import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatBytes } from '@/lib/format-bytes';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { useDownloadedBytes } from '@/queries/downloads/downloads';
import { useDownloadCommand } from '@/queries/downloads/downloads.commands';

interface RemoveDownloadSheetProps {
  /** Null closes the sheet. */
  target: DownloadTarget | null;
  onClose(): void;
}

export function RemoveDownloadSheet({ target, onClose }: RemoveDownloadSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useDownloadCommand();
  const materialIds = new Set(target?.sources.map(({ id }) => id));
  const usedBytes = useDownloadedBytes(({ id }) => materialIds.has(id));

  return (
    <ConfirmSheet
      isOpen={target !== null}
      onClose={onClose}
      title={t('downloads.removeTitle', { title: target?.title ?? '' })}
      description={t('downloads.removeDescription', { size: formatBytes(usedBytes) })}
      confirmLabel={t('downloads.action.remove')}
      onConfirm={() => {
        onClose();
        if (target) runCommand((queue) => queue.removeDownloads(target));
      }}
    />
  );
}
