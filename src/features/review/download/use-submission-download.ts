import { CancelledError, useIsFetching } from '@tanstack/react-query';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePreference } from '@/hooks/use-preference';
import { useSession } from '@/session/session-context';
import {
  downloadSubmissions,
  getDownloadPreference,
  removeDownloadedSubmissions,
} from './submission-download';

export interface SubmissionDownload {
  savedCount: number;
  submissionCount: number;
  isRunning: boolean;
  error: unknown;
  startDownload(): void;
  stopDownload(): void;
  removeDownload(): void;
}

/** The download runs as a query, so that it continues after its screen closes. */
export function useSubmissionDownload(
  milestoneId: string,
  submissionIds: string[],
): SubmissionDownload {
  const session = useSession();
  const { queryClient } = session.cache;
  const queryKey = ['submission-download', milestoneId];
  const [savedIds] = usePreference(getDownloadPreference(milestoneId));
  const isRunning = useIsFetching({ queryKey }) > 0;

  const removeAction = useAsyncAction(() => removeDownloadedSubmissions(session, milestoneId));
  const downloadAction = useAsyncAction(async () => {
    try {
      await queryClient.fetchQuery({
        queryKey,
        queryFn: ({ signal }) => downloadSubmissions(session, milestoneId, signal).then(() => null),
        staleTime: 0,
        meta: { isMemoryOnly: true },
      });
    } catch (error) {
      if (!(error instanceof CancelledError)) throw error;
    }
  });

  return {
    savedCount: submissionIds.filter((id) => savedIds.includes(id)).length,
    submissionCount: submissionIds.length,
    isRunning,
    error: downloadAction.error,
    startDownload: downloadAction.run,
    stopDownload: () => void queryClient.cancelQueries({ queryKey }),
    removeDownload: removeAction.run,
  };
}
