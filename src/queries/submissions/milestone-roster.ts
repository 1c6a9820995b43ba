import { createQueryKey, type TypedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { MilestoneRosterEntry, SubmissionCounts } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

export function getMilestoneRosterKey(milestoneId: string): TypedKey<MilestoneRosterEntry[]> {
  return createQueryKey('milestone-roster', milestoneId);
}

export function getSubmissionCountsKey(courseId: string): TypedKey<SubmissionCounts[]> {
  return createQueryKey('submission-counts', courseId);
}

/** For staff: every enrolled student by name, with a summary of their latest version or null. */
export function useMilestoneRoster(
  id: string,
  isEnabled = true,
): SavedQuery<MilestoneRosterEntry[]> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: getMilestoneRosterKey(id),
    enabled: isEnabled,
    queryFn: () =>
      fetchAllPages((query) =>
        api.GET('/milestones/{id}/roster', { params: { path: { id }, query } }),
      ),
  });
}

/** For staff: one entry for each of the course's milestones that requires a submission. */
export function useSubmissionCounts(id: string): SavedQuery<SubmissionCounts[]> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: getSubmissionCountsKey(id),
    async queryFn() {
      const request = api.GET('/courses/{id}/submission-counts', { params: { path: { id } } });
      return (await readData(request)).items;
    },
  });
}
