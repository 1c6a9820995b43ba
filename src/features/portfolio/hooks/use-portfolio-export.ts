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
import { PORTFOLIO_RECORD_ID } from '../queries/portfolio.mutations';

export interface ExportState {
  stage: 'syncing' | 'rendering';
  failure?: { error: unknown; unprintableTexts: UnprintableText[] };
}

export interface PortfolioExport {
  /** Null unless an export is running or has failed. */
  state: ExportState | null;
  startExport(): Promise<void>;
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

async function fetchUnprintableTexts({ api }: Session, error: unknown): Promise<UnprintableText[]> {
  if (getErrorCode(error) !== 'text_unprintable') return [];
  return (await readData(api.GET('/portfolio/unprintable-texts'))).items;
}

/** Has the server render `portfolio` as a PDF, and opens the share sheet with it. */
export function usePortfolioExport(portfolio: Portfolio): PortfolioExport {
  const session = useSession();
  const fullName = useProfile().data?.fullName;
  const controllerRef = useRef<AbortController>(null);
  const [state, setState] = useState<ExportState | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { title } = portfolio;
    try {
      setState({ stage: 'syncing' });
      await waitForMutations(session, listRequiredRecordIds(session, portfolio));
      if (signal.aborted) return;

      setState({ stage: 'rendering' });
      const file = await saveResponse(session, {
        apiPath: '/portfolio/export',
        title: fullName ? t('portfolio.export.fileTitle', { fullName, title }) : title,
        extension: 'pdf',
        signal,
      });
      if (signal.aborted) return;

      setState(null);
      await session.device.sharing.shareFile(file);
    } catch (error) {
      const unprintableTexts = await fetchUnprintableTexts(session, error).catch(() => []);
      if (signal.aborted) return;
      const failure = { error, unprintableTexts };
      setState((current) => ({ stage: current?.stage ?? 'rendering', failure }));
    }
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, startExport, cancelExport };
}
