import type { RosterEntry } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { matchesSearchQuery } from '@server/features/search/search.rules';
import type { FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { formatEnrollment } from './progress';
import { formatUser } from './users';

function formatEntry(database: FakeDatabase, enrollmentId: string): RosterEntry {
  const row = database.enrollments.getRow(enrollmentId);
  return {
    ...formatEnrollment(database, row),
    student: formatUser(database.users.getRow(row.studentId ?? '')),
    grades: database.grades.listRows({ enrollmentId }).reverse(),
    overdueMilestoneTitles: [],
    hasSharedPortfolio: false,
  };
}

function listEntries(database: FakeDatabase, courseId: string): RosterEntry[] {
  return database.enrollments
    .listRows({ courseId })
    .filter(({ status }) => hasCourseAccess(status))
    .map(({ id }) => formatEntry(database, id));
}

// Entries are in insertion order. The fields that a report computes are empty until a test stubs them.
export const rosterRoutes = [
  defineRoute('GET /courses/{id}/roster', (database, { params, query }) => {
    const entries = listEntries(database, params.id);
    const matchingEntries = entries.filter(({ student }) =>
      matchesSearchQuery(`${student.fullName} ${student.email}`, query.q ?? ''),
    );
    return {
      ...paginateItems(matchingEntries, query),
      summary: { studentCount: entries.length, averageProgressPct: 0, behindCount: 0 },
      gradeLabels: [],
    };
  }),

  defineRoute('GET /enrollments/{id}/report', (database, { params }) => ({
    entry: formatEntry(database, params.id),
    moduleCount: 0,
    completedModuleCount: 0,
    milestones: [],
    gradeRevisions: [],
    portfolio: null,
  })),

  defineRoute('GET /courses/{id}/gradebook', (database, { params, query }) => {
    const rows = listEntries(database, params.id).map(({ id, student, grades }) => ({
      id,
      studentName: student.fullName,
      grades,
      overdueMilestoneIds: [],
      submissions: [],
    }));
    return paginateItems(rows, query);
  }),

  defineRoute('GET /courses/{id}/gradebook/summary', (database, { params }) => ({
    studentCount: listEntries(database, params.id).length,
    ungradedCount: 0,
    behindCount: 0,
    labels: [],
  })),
];
