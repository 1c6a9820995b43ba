import { getTableColumns } from 'drizzle-orm';
import { enrollments } from '../../db/schema/enrollments.ts';
import type { Enrollment } from './enrollments.schemas.ts';

const { reapplicationId, ...enrollmentColumns } = getTableColumns(enrollments);

export { enrollmentColumns };

/** Leaves out the internal columns and the relations of a relational query's row. */
export function formatEnrollment(row: Enrollment): Enrollment {
  const { id, courseId, studentId, status, appliedAt, decidedAt, progressPct } = row;
  return { id, courseId, studentId, status, appliedAt, decidedAt, progressPct };
}
