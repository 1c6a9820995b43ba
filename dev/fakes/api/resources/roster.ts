import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { formatEnrollment } from './progress';
import { formatUser } from './users';

export const rosterRoutes = [
  // Entries are in insertion order. The report's fields are empty until a test stubs them.
  defineRoute('GET /courses/{id}/roster', (database, { params, query }) => {
    const entries = database.enrollments
      .listRows({ courseId: params.id })
      .filter(({ status }) => hasCourseAccess(status))
      .map((row) => ({
        ...formatEnrollment(database, row),
        student: formatUser(database.users.getRow(row.studentId ?? '')),
        grades: database.grades.listRows({ enrollmentId: row.id }).reverse(),
        overdueMilestoneTitles: [],
        hasSharedPortfolio: false,
      }));
    const matchingEntries = entries.filter(({ student }) =>
      matchesSearchQuery(`${student.fullName} ${student.email}`, query.q ?? ''),
    );
    return {
      ...paginateItems(matchingEntries, query),
      summary: { studentCount: entries.length, averageProgressPct: 0, behindCount: 0 },
      gradeLabels: [],
    };
  }),
];
