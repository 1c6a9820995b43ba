import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { getErrorCode } from '@/lib/app-error';
import { saveResponse } from '@/offline/files/save-response';
import { waitForMutations } from '@/queries/core/wait-for-mutations';
import { useProfile } from '@/queries/profile/profile';
import { PROFILE_RECORD_ID } from '@/queries/profile/profile.mutations';
import { deleteProject } from '@/queries/projects/projects.mutations';
import { deleteWorkItem } from '@/queries/projects/work-items.mutations';
import { readData } from '@/services/api-client';
import type { Portfolio, UnprintableText } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import type { ExportQuality } from '@server/features/portfolio/portfolio.rules';
import { PORTFOLIO_RECORD_ID } from '../queries/portfolio.mutations';

export interface ExportState {
  stage: 'syncing' | 'rendering';
  quality: ExportQuality;
  receivedBytes: number;
  failure?: { error: unknown; unprintableTexts: UnprintableText[] };
}

interface PortfolioExport {
  /** Null unless an export is running or has failed. */
  state: ExportState | null;
  startExport(quality: ExportQuality): Promise<void>;
  cancelExport(): void;
}

/** The records whose queued edits change the PDF. The owner's name is on its cover. */
function listRequiredRecordIds({ mutationQueue }: Session, portfolio: Portfolio): string[] {
  const deletedIds = mutationQueue
    .listMutations()
    .filter(({ type }) => type === deleteProject.type || type === deleteWorkItem.type)
    .map(({ recordId }) => recordId);
  return [PORTFOLIO_RECORD_ID, PROFILE_RECORD_ID, ...portfolio.itemIds, ...deletedIds];
}

async function retryFailedUploads({ uploadQueue }: Session, { items }: Portfolio): Promise<void> {
  for (const { fileKey } of items) {
    const upload = uploadQueue.store.getState()[fileKey];
    if (upload?.errorCode) await uploadQueue.retryUpload(fileKey);
  }
}

async function fetchUnprintableTexts({ api }: Session, error: unknown): Promise<UnprintableText[]> {
  if (getErrorCode(error) !== 'text_unprintable') return [];
  return (await readData(api.GET('/portfolio/unprintable-texts'))).items;
}

/** Has the server render `portfolio` as a PDF, calls `onSaved` and opens the share sheet with it. */
export function usePortfolioExport(portfolio: Portfolio, onSaved: () => void): PortfolioExport {
  const session = useSession();
  const fullName = useProfile().data?.fullName;
  const controllerRef = useRef<AbortController>(null);
  const [state, setState] = useState<ExportState | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(quality: ExportQuality): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { title } = portfolio;
    const renderingState: ExportState = { stage: 'rendering', quality, receivedBytes: 0 };
    try {
      setState({ ...renderingState, stage: 'syncing' });
      await retryFailedUploads(session, portfolio);
      await waitForMutations(session, listRequiredRecordIds(session, portfolio));
      if (signal.aborted) return;

      setState(renderingState);
      const file = await saveResponse(session, {
        apiPath: `/portfolio/export?quality=${quality}`,
        title: fullName ? t('portfolio.export.fileTitle', { fullName, title }) : title,
        extension: 'pdf',
        signal,
        onProgress(receivedBytes) {
          if (!signal.aborted) setState({ ...renderingState, receivedBytes });
        },
      });
      if (signal.aborted) return;

      setState(null);
      onSaved();
      await session.device.sharing.shareFile(file);
    } catch (error) {
      const unprintableTexts = await fetchUnprintableTexts(session, error).catch(() => []);
      if (signal.aborted) return;
      const failure = { error, unprintableTexts };
      setState((current) => ({ ...(current ?? renderingState), failure }));
    }
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, startExport, cancelExport };
}
