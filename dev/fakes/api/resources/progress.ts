import type { Enrollment } from '@/services/generated/api';
import {
  calculateProgressPercent,
  getStatusForProgress,
} from '@server/features/progress/progress.rules';
import { requireRecord } from '@server/http/api-error';
import type { EnrollmentRow, FakeDatabase } from '../database';
import { defineRoute } from '../define-route';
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
  completedAt = new Date().toISOString(),
): void {
  if (completions.findRow({ enrollmentId, recordId })) return;
  completions.insertRow({ enrollmentId, recordId, completedAt });
}

/** Derives `progressPct` and `status` from the course's current modules. */
export function formatEnrollment(database: FakeDatabase, row: EnrollmentRow): Enrollment {
  const modules = listModules(database, row.courseId);
  const completedCount = modules.filter(({ id }) => findCompletedAt(database, row.id, id)).length;
  const progressPct = calculateProgressPercent(completedCount, modules.length);
  return { ...row, progressPct, status: getStatusForProgress(row.status, progressPct) };
}

function getEnrollment(
  { enrollments }: FakeDatabase,
  studentId: string,
  { courseId }: { courseId: string },
): EnrollmentRow {
  return requireRecord(enrollments.findRow({ courseId, studentId }), 'enrollment in', courseId);
}

export const progressRoutes = [
  defineRoute('POST /modules/{id}/complete', (database, { user, params, body }) => {
    const enrollment = getEnrollment(database, user.id, database.modules.getRow(params.id));
    insertCompletion(database, enrollment.id, params.id, body?.completedAt);
    return formatEnrollment(database, enrollment);
  }),

  defineRoute('DELETE /modules/{id}/complete', (database, { user, params }) => {
    const enrollment = getEnrollment(database, user.id, database.modules.getRow(params.id));
    database.completions.deleteRows({ enrollmentId: enrollment.id, recordId: params.id });
    return formatEnrollment(database, enrollment);
  }),

  defineRoute('POST /milestones/{id}/complete', (database, { user, params, body }) => {
    const enrollment = getEnrollment(database, user.id, database.milestones.getRow(params.id));
    insertCompletion(database, enrollment.id, params.id, body?.completedAt);
  }),

  defineRoute('DELETE /milestones/{id}/complete', (database, { user, params }) => {
    const enrollment = getEnrollment(database, user.id, database.milestones.getRow(params.id));
    database.completions.deleteRows({ enrollmentId: enrollment.id, recordId: params.id });
  }),
];
