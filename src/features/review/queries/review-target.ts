import { createQueryKey } from '@/offline/cache/query-key';
import { useSavedQuery, type SavedQuery } from '@/queries/core/use-saved-query';
import { getVersionsOptions, type VersionScope } from '@/queries/submissions/submissions';
import { readData } from '@/services/api-client';
import type { MilestoneRosterEntry, Submission } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { listSavedSubmissions } from './saved-submissions';

/** A submission's id, with the ids that select the query of its versions. */
export type ReviewTarget = VersionScope & Pick<Submission, 'id'>;

export function listReviewTargets(
  milestoneId: string,
  entries: MilestoneRosterEntry[],
): ReviewTarget[] {
  return entries.flatMap(({ submission, enrollmentId, studentId }) =>
    submission ? { id: submission.id, milestoneId, enrollmentId, studentId } : [],
  );
}

async function findSubmission(session: Session, id: string): Promise<Submission> {
  return (
    (await listSavedSubmissions(session)).find((submission) => submission.id === id) ??
    readData(session.api.GET('/submissions/{id}', { params: { path: { id } } }))
  );
}

/** Sends a request only for a submission that is not saved on the phone. */
export function useReviewTarget(id: string): SavedQuery<ReviewTarget> {
  const session = useSession();
  return useSavedQuery({
    queryKey: createQueryKey<ReviewTarget>('review-target', id),
    async queryFn() {
      const { milestoneId, enrollmentId, studentId } = await findSubmission(session, id);
      return { id, milestoneId, enrollmentId, studentId };
    },
    staleTime: Infinity,
    refetchOnReconnect: true,
    meta: { isMemoryOnly: true },
  });
}

/** The student's versions, newest first. A saved list that predates `target` is refetched. */
export function useTargetVersions(target: ReviewTarget): SavedQuery<Submission[]> {
  return useSavedQuery({
    ...getVersionsOptions(useSession(), target),
    refetchOnMount: ({ state }) => state.data?.some(({ id }) => id === target.id) || 'always',
  });
}
