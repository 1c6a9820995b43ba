import { countBy } from 'es-toolkit/array/countBy';
import type { MilestoneRosterEntry, SubmissionSummary } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { getSubmissionStatus } from '@server/features/submissions/submissions.rules';
import type { FakeDatabase, SubmissionRow } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { formatSubmission } from './submissions';

function formatSummary(database: FakeDatabase, row?: SubmissionRow): SubmissionSummary | null {
  const cover = row?.items[0];
  if (!cover) return null;
  const { items, comments, ...submission } = formatSubmission(database, row);
  return { ...submission, cover, itemCount: items.length };
}

/** In order of enrollment. */
function listEntries(database: FakeDatabase, milestoneId: string): MilestoneRosterEntry[] {
  const { enrollments, milestones, submissions, users } = database;
  return enrollments
    .listRows({ courseId: milestones.getRow(milestoneId).courseId })
    .filter(({ status }) => hasCourseAccess(status))
    .map(({ id: enrollmentId, studentId }) => {
      const student = users.getRow(studentId ?? '');
      const latestVersion = submissions.listRows({ milestoneId, enrollmentId }).at(-1);
      const submission = formatSummary(database, latestVersion);
      return { enrollmentId, studentId: student.id, studentName: student.fullName, submission };
    });
}

export const milestoneRosterRoutes = [
  defineRoute('GET /milestones/{id}/roster', (database, { params, query }) =>
    paginateItems(listEntries(database, params.id), query),
  ),

  defineRoute('GET /courses/{id}/submission-counts', (database, { params }) => ({
    items: database.milestones
      .listRows({ courseId: params.id, requiresSubmission: true })
      .map(({ id }) => {
        const counts = countBy(listEntries(database, id), ({ submission }) =>
          submission ? getSubmissionStatus(submission) : 'missing',
        );
        return {
          milestoneId: id,
          toReviewCount: counts.to_review ?? 0,
          readyCount: counts.ready ?? 0,
          returnedCount: counts.returned ?? 0,
          missingCount: counts.missing ?? 0,
        };
      }),
  })),
];
