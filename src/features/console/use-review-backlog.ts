import { UNRETURNED_SUBMISSIONS_KEY, useUnreturnedSubmissions } from '@/queries/console/console';
import { usePendingCacheUpdates } from '@/queries/core/use-mutation-queue';
import type { Backlog } from '@/services/generated/api';

/** `serverBacklog` includes submissions whose return is queued, so then the saved list is counted. */
export function useReviewBacklog(serverBacklog: Backlog): Backlog {
  const hasQueuedReviews = usePendingCacheUpdates(UNRETURNED_SUBMISSIONS_KEY).length > 0;
  const submissions = useUnreturnedSubmissions(hasQueuedReviews).data;
  if (!hasQueuedReviews || !submissions) return serverBacklog;
  return { count: submissions.length, oldestAt: submissions[0]?.receivedAt ?? null };
}
