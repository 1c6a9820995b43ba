import type { Enrollment } from './enrollments.schemas.ts';

/** Omits the internal columns and the relations of a relational query's row. */
export function formatEnrollment(row: Enrollment): Enrollment {
  const { id, courseId, studentId, status, appliedAt, decidedAt, withdrawnByStaffAt, progressPct } =
    row;
  return { id, courseId, studentId, status, appliedAt, decidedAt, withdrawnByStaffAt, progressPct };
}
