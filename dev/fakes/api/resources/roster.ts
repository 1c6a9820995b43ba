import type { RosterEntry } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import type { FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { listStudentMilestones } from './milestones';
import { findSharedPortfolio } from './portfolio-access';
import { formatEnrollment } from './progress';
import { formatUser } from './users';

function compareEntries(first: RosterEntry, second: RosterEntry): number {
  return (
    second.overdueMilestoneTitles.length - first.overdueMilestoneTitles.length ||
    first.progressPct - second.progressPct ||
    first.student.fullName.localeCompare(second.student.fullName)
  );
}

function listEntries(database: FakeDatabase, courseId: string, today: string): RosterEntry[] {
  return database.enrollments
    .listRows({ courseId })
    .filter(({ status }) => hasCourseAccess(status))
    .map((row) => ({
      ...formatEnrollment(database, row),
      student: formatUser(database.users.getRow(row.studentId ?? '')),
      overdueMilestoneTitles: listStudentMilestones(database, courseId, row.id)
        .filter(({ completedAt, dueDate }) => !completedAt && dueDate < today)
        .map(({ title }) => title),
      hasSharedPortfolio: Boolean(findSharedPortfolio(database, row.studentId ?? '')),
      grades: database.grades.listRows({ enrollmentId: row.id }).reverse(),
    }))
    .sort(compareEntries);
}

export const rosterRoutes = [
  defineRoute('GET', '/courses/{id}/roster', 'staff', (database, { params, query }) => {
    const entries = listEntries(database, database.courses.getRow(params.id).id, query.today);
    const progressSum = entries.reduce((sum, entry) => sum + entry.progressPct, 0);
    const labels = entries
      .flatMap(({ grades }) => grades)
      .sort((first, second) => second.recordedAt.localeCompare(first.recordedAt))
      .map(({ label }) => label);
    const matchingEntries = entries.filter(({ student }) =>
      matchesSearchQuery(`${student.fullName} ${student.email}`, query.q ?? ''),
    );
    return {
      ...paginateItems(matchingEntries, query),
      summary: {
        studentCount: entries.length,
        averageProgressPct: entries.length === 0 ? 0 : Math.floor(progressSum / entries.length),
        behindCount: entries.filter((entry) => entry.overdueMilestoneTitles.length > 0).length,
      },
      gradeLabels: [...new Set(labels)],
    };
  }),
];
