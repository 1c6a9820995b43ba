import {
  createCacheInvalidation,
  createCacheUpdate,
  type CacheUpdate,
} from '@/offline/cache/cache-update';
import { CONSOLE_OVERVIEW_KEY, UNRETURNED_SUBMISSIONS_KEY } from '@/queries/console/console';
import { patchRecord } from '@/queries/core/record-lists';
import { getGradebookKey, getGradebookSummaryKey } from '@/queries/enrollments/gradebook';
import { getRosterKey } from '@/queries/enrollments/roster';
import { STUDENT_REPORTS_KEY } from '@/queries/enrollments/student-report';
import { getSubmissionCountsKey } from '@/queries/submissions/milestone-roster';
import type { SubmissionReference } from '@/queries/submissions/submission-reference';
import type { SubmissionSummary } from '@/services/generated/api';

/** Updates the staff lists and counts that the server derives from a review and its grade. */
export function createReportUpdates(
  { id, courseId }: SubmissionReference,
  changes: Partial<SubmissionSummary>,
): CacheUpdate[] {
  const derivedKeys = [
    getSubmissionCountsKey(courseId),
    getRosterKey(courseId),
    getGradebookKey(courseId),
    getGradebookSummaryKey(courseId),
    STUDENT_REPORTS_KEY,
    CONSOLE_OVERVIEW_KEY,
  ];
  return [
    createCacheUpdate(UNRETURNED_SUBMISSIONS_KEY, (submissions) =>
      patchRecord(submissions, id, changes).filter(({ returnedAt }) => !returnedAt),
    ),
    ...derivedKeys.map(createCacheInvalidation),
  ];
}
