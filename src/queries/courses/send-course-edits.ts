import { getErrorCode } from '@/lib/app-error';
import type { Session } from '@/session/session';
import { waitForMutations } from '../core/wait-for-mutations';

/**
 * Resolves to true once the server has every queued edit of course `courseId`, and to false when
 * one has failed. Rejects when they cannot be sent.
 */
export async function sendCourseEdits(session: Session, courseId: string): Promise<boolean> {
  try {
    await waitForMutations(session, [courseId]);
    return true;
  } catch (error) {
    const hasFailedEdit = session.mutationQueue
      .listMutations()
      .some(
        ({ recordId, parentIds, errorCode }) =>
          errorCode === getErrorCode(error) && [recordId, ...parentIds].includes(courseId),
      );
    if (hasFailedEdit) return false;
    throw error;
  }
}
