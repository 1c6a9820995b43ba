import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import { formatBytes } from '@/lib/format-bytes';
import { shareResponse } from '@/offline/files/save-response';
import { waitForMutations } from '@/queries/core/wait-for-mutations';
import { useSession } from '@/session/session-context';

interface DataExport extends AsyncAction<[]> {
  /** Null until the first bytes arrive. It is text, so that most chunks cause no render. */
  savedSize: string | null;
}

/** Unmounting the caller cancels the export. */
export function useDataExport(onExported: () => void): DataExport {
  const { t } = useTranslation();
  const session = useSession();
  const controllerRef = useRef<AbortController>(null);
  const [savedSize, setSavedSize] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportData(): Promise<void> {
    controllerRef.current = new AbortController();
    setSavedSize(null);
    const editedRecordIds = session.mutationQueue.listMutations().map((edit) => edit.recordId);
    await waitForMutations(session, editedRecordIds);
    await shareResponse(session, {
      apiPath: '/me/export',
      title: t('account.export.fileName'),
      extension: 'zip',
      signal: controllerRef.current.signal,
      onProgress: (receivedBytes) => setSavedSize(formatBytes(receivedBytes)),
    });
    onExported();
  }

  return { ...useAsyncAction(exportData), savedSize };
}
