import { randomUUID } from 'node:crypto';
import type { Enrollment } from '@/services/generated/api';
import {
  calculateProgressPercent,
  getStatusForProgress,
} from '@server/features/progress/progress.rules';
import { ApiError, requireRecord } from '@server/http/api-error';
import type { AuthenticatedUser } from '../auth-sessions';
import type { EnrollmentRow, FakeDatabase } from '../database';
import { createEmptyResponse, defineRoute } from '../define-route';
import { assertCanOpenCourse } from './course-access';
import { listModules } from './modules';

export function findCompletedAt(
  { completions }: FakeDatabase,
  enrollmentId: string | undefined,
  recordId: string,
): string | null {
  return completions.findRow({ enrollmentId, recordId })?.completedAt ?? null;
}

export function insertCompletion(
  { completions }: FakeDatabase,
  enrollmentId: string,
  recordId: string,
): void {
  if (completions.findRow({ enrollmentId, recordId })) return;
  const completedAt = new Date().toISOString();
  completions.insertRow({ id: randomUUID(), enrollmentId, recordId, completedAt });
}

/** Derives `progressPct` and `status` from the course's current modules. */
export function formatEnrollment(
  database: FakeDatabase,
  { applicationId, ...row }: EnrollmentRow,
): Enrollment {
  const modules = listModules(database, row.courseId);
  const completedCount = modules.filter(({ id }) => findCompletedAt(database, row.id, id)).length;
  const progressPct = calculateProgressPercent(completedCount, modules.length);
  return { ...row, progressPct, status: getStatusForProgress(row.status, progressPct) };
}

function getApprovedEnrollment(
  database: FakeDatabase,
  student: AuthenticatedUser,
  { courseId }: { courseId: string },
): EnrollmentRow {
  assertCanOpenCourse(database, student, courseId);
  const enrollment = database.enrollments.findRow({ courseId, studentId: student.id });
  return requireRecord(enrollment, 'enrollment in course', courseId);
}

function getMilestoneEnrollment(
  database: FakeDatabase,
  student: AuthenticatedUser,
  milestoneId: string,
): EnrollmentRow {
  const milestone = database.milestones.getRow(milestoneId);
  const enrollment = getApprovedEnrollment(database, student, milestone);
  if (milestone.moduleId) {
    throw new ApiError('milestone_has_module', `milestone ${milestoneId} has a module`);
  }
  return enrollment;
}

export const progressRoutes = [
  defineRoute('POST', '/modules/{id}/complete', 'student', (database, { user, params }) => {
    const enrollment = getApprovedEnrollment(database, user, database.modules.getRow(params.id));
    insertCompletion(database, enrollment.id, params.id);
    return formatEnrollment(database, enrollment);
  }),

  defineRoute('DELETE', '/modules/{id}/complete', 'student', (database, { user, params }) => {
    const enrollment = getApprovedEnrollment(database, user, database.modules.getRow(params.id));
    database.completions.deleteRows({ enrollmentId: enrollment.id, recordId: params.id });
    return formatEnrollment(database, enrollment);
  }),

  defineRoute('POST', '/milestones/{id}/complete', 'student', (database, { user, params }) => {
    insertCompletion(database, getMilestoneEnrollment(database, user, params.id).id, params.id);
    return createEmptyResponse();
  }),

  defineRoute('DELETE', '/milestones/{id}/complete', 'student', (database, { user, params }) => {
    const enrollment = getMilestoneEnrollment(database, user, params.id);
    database.completions.deleteRows({ enrollmentId: enrollment.id, recordId: params.id });
    return createEmptyResponse();
  }),
];
