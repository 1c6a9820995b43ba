import { groupBy } from 'es-toolkit/array/groupBy';
import { createCacheUpdate, type CacheUpdate } from '@/offline/cache/cache-update';
import { createQueryKey, type TypedKey } from '@/offline/cache/query-key';
import type { Submission } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery, type SavedQueryOptions } from '../core/use-saved-query';

/** Identifies one student's versions for one milestone. */
export type VersionScope = Pick<Submission, 'milestoneId' | 'enrollmentId' | 'studentId'>;

/** The prefix of every query that holds whole submissions. */
export const SUBMISSIONS_KEY = createQueryKey<Submission[]>('submissions');

/** A student's own list, and for staff, the prefix of that student's lists by milestone. */
export function getStudentSubmissionsKey(studentId: string | undefined): TypedKey<Submission[]> {
  return createQueryKey(...SUBMISSIONS_KEY, studentId);
}

function getVersionsKey(studentId: string, milestoneId: string): TypedKey<Submission[]> {
  return createQueryKey(...getStudentSubmissionsKey(studentId), milestoneId);
}

export function getOwnSubmissionsOptions({
  api,
  account,
}: Session): SavedQueryOptions<Submission[]> {
  return {
    queryKey: getStudentSubmissionsKey(account?.id),
    queryFn: () => fetchAllPages((query) => api.GET('/submissions', { params: { query } })),
    enabled: account?.role === 'student',
  };
}

/** Every version that the student has submitted, newest first. Has no data for staff. */
export function useOwnSubmissions(): SavedQuery<Submission[]> {
  return useSavedQuery(getOwnSubmissionsOptions(useSession()));
}

function fetchMilestoneSubmissions(
  { api }: Session,
  id: string,
  enrollmentId?: string,
): Promise<Submission[]> {
  return fetchAllPages((query) =>
    api.GET('/milestones/{id}/submissions', {
      params: { path: { id }, query: { ...query, enrollmentId } },
    }),
  );
}

export function getVersionsOptions(
  session: Session,
  { milestoneId, enrollmentId, studentId }: VersionScope,
): SavedQueryOptions<Submission[]> {
  return {
    queryKey: getVersionsKey(studentId, milestoneId),
    queryFn: () => fetchMilestoneSubmissions(session, milestoneId, enrollmentId),
  };
}

/** For staff: one student's versions, newest first. */
export function useSubmissionVersions(scope: VersionScope): SavedQuery<Submission[]> {
  return useSavedQuery(getVersionsOptions(useSession(), scope));
}

/** Saves the data of `useSubmissionVersions` for every student, with one request for each page. */
export async function saveMilestoneSubmissions(
  session: Session,
  milestoneId: string,
): Promise<Submission[]> {
  const submissions = await fetchMilestoneSubmissions(session, milestoneId);
  const versionsByStudentId = groupBy(submissions, ({ studentId }) => studentId);
  await session.cache.commitUpdates(
    Object.entries(versionsByStudentId).map(([studentId, versions]) => ({
      queryKey: getVersionsKey(studentId, milestoneId),
      updateData: () => versions,
    })),
  );
  return submissions;
}

/** Applies `getChanges` to a submission, in the student's query and in that of staff. */
export function createSubmissionUpdate(
  { id, studentId }: Pick<Submission, 'id' | 'studentId'>,
  getChanges: (submission: Submission) => Partial<Submission>,
): CacheUpdate {
  return createCacheUpdate(getStudentSubmissionsKey(studentId), (submissions) =>
    submissions.map((saved) => (saved.id === id ? { ...saved, ...getChanges(saved) } : saved)),
  );
}
