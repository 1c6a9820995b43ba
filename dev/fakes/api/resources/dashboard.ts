import type { DashboardEnrollment, DashboardGrade } from '@/services/generated/api';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { compareMilestones } from '@server/features/milestones/milestones.rules';
import type { EnrollmentRow, FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
import { formatCourse } from './courses';
import { listStudentMilestones } from './milestones';
import { listModules } from './modules';
import { findLastPosition } from './positions';
import { findCompletedAt, formatEnrollment } from './progress';
import { formatUser } from './users';

function formatDashboardEnrollment(
  database: FakeDatabase,
  row: EnrollmentRow,
): DashboardEnrollment {
  const course = formatCourse(database, database.courses.getRow(row.courseId));
  const { id, title, discipline, level, coverKey, coverThumbhash, intakeDate, durationWeeks } =
    course;
  return {
    ...formatEnrollment(database, row),
    course: { id, title, discipline, level, coverKey, coverThumbhash, intakeDate, durationWeeks },
    modules: listModules(database, id).map((module) => ({
      id: module.id,
      title: module.title,
      completedAt: findCompletedAt(database, row.id, module.id),
    })),
  };
}

function listGrades({ grades }: FakeDatabase, enrollments: EnrollmentRow[]): DashboardGrade[] {
  // Reversing puts the later of two grades that were recorded in the same millisecond first.
  return enrollments
    .flatMap(({ id, courseId }) =>
      grades.listRows({ enrollmentId: id }).map((grade) => ({ ...grade, courseId })),
    )
    .reverse()
    .sort((first, second) => second.recordedAt.localeCompare(first.recordedAt));
}

export const dashboardRoutes = [
  defineRoute('GET /dashboard', (database, { user }) => {
    const enrollments = database.enrollments.listRows({ studentId: user.id });
    return {
      profile: formatUser(database.users.getRow(user.id)),
      enrollments: enrollments.map((row) => formatDashboardEnrollment(database, row)),
      milestones: enrollments
        .filter(({ status }) => hasCourseAccess(status))
        .flatMap(({ id, courseId }) => listStudentMilestones(database, courseId, id))
        .sort(compareMilestones),
      grades: listGrades(database, enrollments),
      lastMaterialPosition: findLastPosition(database, user.id),
    };
  }),
];
