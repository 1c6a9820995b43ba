import { partialMatchKey } from '@tanstack/react-query';
import { getCurrentRecord, getErrorCode } from '@/lib/app-error';
import type { CacheUpdate } from '@/offline/cache/cache-update';
import { readData } from '@/services/api-client';
import type {
  BulkApprovalResult,
  Enrollment,
  StaffEnrollment,
  UpdateEnrollmentRequest,
} from '@/services/generated/api';
import type { Session } from '@/session/session';
import type { Decision } from '@server/features/enrollments/enrollments.rules';
import { createItemRemoval, createPageUpdate } from '../core/page-updates';
import { APPLICATIONS_KEY } from './enrollments';
import { getRosterKey } from './roster';

const DOUBLE_TAP_INTERVAL_MS = 500;

export interface DecisionBody {
  action: Decision;
  message?: string;
}

function sendAction({ api }: Session, id: string, body: UpdateEnrollmentRequest): Promise<unknown> {
  return api.PATCH('/enrollments/{id}', { params: { path: { id } }, body });
}

function createSeatUpdate({ id, seatLimit, seatsLeft }: StaffEnrollment['course']): CacheUpdate {
  return createPageUpdate(APPLICATIONS_KEY, (page) => ({
    ...page,
    items: page.items.map((item) =>
      item.courseId === id ? { ...item, course: { ...item.course, seatLimit, seatsLeft } } : item,
    ),
  }));
}

/** Updates the seats on a course's applications without refetching every loaded page. */
async function refreshSeats({ api, cache }: Session, id: string): Promise<void> {
  const course = await readData(api.GET('/courses/{id}', { params: { path: { id } } }));
  await cache.commitUpdates([createSeatUpdate(course)]);
}

/** Takes a decided application out of the queue, and refreshes the counts that it changed. */
export async function removeApplication(
  session: Session,
  { id, courseId }: Enrollment,
): Promise<void> {
  const { cache } = session;
  await cache.commitUpdates([createItemRemoval(APPLICATIONS_KEY, id)]);
  // The decision stands even if these refreshes fail.
  void Promise.allSettled([
    refreshSeats(session, courseId),
    cache.queryClient.invalidateQueries({
      predicate: ({ queryKey }) => !partialMatchKey(queryKey, APPLICATIONS_KEY),
    }),
  ]);
}

export async function decideApplication(
  session: Session,
  application: Enrollment,
  decision: DecisionBody,
): Promise<void> {
  const doubleTapTimeout = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  try {
    await sendAction(session, application.id, decision);
  } catch (error) {
    if (getErrorCode(error) === 'course_full') await refreshSeats(session, application.courseId);
    throw error;
  }
  // The next card takes this one's position, where a second tap would approve it.
  await doubleTapTimeout;
  await removeApplication(session, application);
}

export async function approveApplications(
  { api, cache }: Session,
  applications: Enrollment[],
): Promise<BulkApprovalResult> {
  try {
    const body = { ids: applications.map(({ id }) => id) };
    const result = await readData(api.POST('/enrollments/approve', { body }));
    await cache.commitUpdates([
      createPageUpdate(APPLICATIONS_KEY, (page) => ({
        ...page,
        items: page.items.filter(({ id }) => !result.approvedIds.includes(id)),
      })),
    ]);
    return result;
  } finally {
    void cache.queryClient.invalidateQueries();
  }
}

/** Not queued, because the approval that follows needs the new limit on the server. */
export async function raiseSeatLimit(
  session: Session,
  id: string,
  { seatLimit, expectedSeatLimit }: { seatLimit: number; expectedSeatLimit: number },
): Promise<void> {
  const body = { seatLimit, expectedValues: { seatLimit: expectedSeatLimit } };
  try {
    const course = await readData(
      session.api.PATCH('/courses/{id}', { params: { path: { id } }, body }),
    );
    await session.cache.commitUpdates([createSeatUpdate(course)]);
  } catch (error) {
    if (getCurrentRecord(error)) await refreshSeats(session, id);
    throw error;
  }
}

/** Resolves to false, and changes nothing, when `status` has changed, except to `withdrawn`. */
export async function withdrawStudent(
  session: Session,
  { id, courseId, status }: Enrollment,
): Promise<boolean> {
  try {
    await sendAction(session, id, { action: 'withdraw', expectedValues: { status } });
  } catch (error) {
    if (getCurrentRecord(error)) {
      void session.cache.queryClient.invalidateQueries();
      return false;
    }
    // The student is already withdrawn, as on a retry after a lost response.
    if (getErrorCode(error) !== 'enrollment_not_open') throw error;
  }
  // Not awaited, so that the student's screen closes before its entry is removed.
  void session.cache
    .commitUpdates([createItemRemoval(getRosterKey(courseId), id)])
    .then(() => session.cache.queryClient.invalidateQueries());
  return true;
}
