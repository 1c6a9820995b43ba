import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import { usePreference } from '@/hooks/use-preference';
import type { DownloadState } from '@/offline/downloads/download-state';
import type { DownloadTarget } from '@/offline/downloads/download-target';
import { useDownloadState } from '@/queries/downloads/downloads';
import { useSession } from '@/session/session-context';
import {
  downloadSubmissions,
  getDownloadPreference,
  listMilestoneSubmissions,
  removeDownloadedSubmissions,
} from './submission-download';
import { listSubmissionSources } from './submission-sources';

export interface SubmissionDownload {
  /** The requested submissions, in the download queue's terms. */
  target: DownloadTarget;
  state: DownloadState;
  savedCount: number;
  submissionCount: number;
  startAction: AsyncAction<[]>;
  removeDownload(): void;
}

export function useSubmissionDownload(
  milestone: Pick<DownloadTarget, 'id' | 'courseId' | 'title'>,
  submissionIds: string[],
): SubmissionDownload {
  const session = useSession();
  const { assetIndex } = session.downloadQueue;
  const [requestedIds] = usePreference(getDownloadPreference(milestone.id));
  const { data: sources = [] } = useQuery({
    queryKey: ['submission-sources', milestone.id, requestedIds],
    async queryFn() {
      if (requestedIds.length === 0) return [];
      const submissions = await listMilestoneSubmissions(session, milestone.id);
      return listSubmissionSources(submissions, requestedIds);
    },
    placeholderData: keepPreviousData,
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });
  // The transfers of a module follow the Wi-Fi only preference.
  const target: DownloadTarget = { ...milestone, kind: 'module', sources };
  const savedCount = useStore(
    assetIndex.store,
    () =>
      sources
        .filter(({ id }) => submissionIds.includes(id))
        .filter((source) => assetIndex.listMissingAssets(source).length === 0).length,
  );

  return {
    target,
    state: useDownloadState(target),
    savedCount,
    submissionCount: submissionIds.length,
    startAction: useAsyncAction(() => downloadSubmissions(session, target)),
    removeDownload: useAsyncAction(() => removeDownloadedSubmissions(session, target)).run,
  };
}
