import { useFocusEffect } from '@react-navigation/native';
import { usePendingCacheUpdates } from '../core/use-mutation-queue';
import { getMilestoneRosterKey, useMilestoneRoster, useSubmissionCounts } from './milestone-roster';
import { filterRoster, type RosterStatus } from './roster-status';

/** The server's counts lack reviews that are still queued, so then the saved roster is counted. */
export function useStatusCounts(
  courseId: string,
  milestoneId: string,
): Record<RosterStatus, number> | undefined {
  const query = useSubmissionCounts(courseId);
  const counts = query.data?.find((candidate) => candidate.milestoneId === milestoneId);
  const hasQueuedReviews = usePendingCacheUpdates(getMilestoneRosterKey(milestoneId)).length > 0;
  const entries = useMilestoneRoster(milestoneId, hasQueuedReviews).data;
  useFocusEffect(query.refetchIfStale);
  if (!counts) return undefined;

  const getCount = (status: RosterStatus, serverCount: number): number =>
    hasQueuedReviews && entries ? filterRoster(entries, status).length : serverCount;
  return {
    to_review: getCount('to_review', counts.toReviewCount),
    ready: getCount('ready', counts.readyCount),
    returned: getCount('returned', counts.returnedCount),
    missing: getCount('missing', counts.missingCount),
  };
}
