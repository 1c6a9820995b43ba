import { eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { modules } from '../../db/schema/courses.ts';
import { enrollments, moduleProgress } from '../../db/schema/enrollments.ts';
import { enrollmentColumns } from '../enrollments/enrollments.columns.ts';
import type { Enrollment } from '../enrollments/enrollments.schemas.ts';
import { calculateProgressPercent, getStatusForProgress } from './progress.rules.ts';

/**
 * Updates `progressPct` and `status` of the course's enrollments that match `condition`, in two
 * statements for any number of them. The caller has locked those enrollments.
 */
export async function recalculateProgress(
  transaction: Transaction,
  courseId: string,
  condition: SQL,
): Promise<Enrollment[]> {
  const rows = await transaction
    .select({
      id: enrollments.id,
      status: enrollments.status,
      moduleCount: transaction.$count(modules, eq(modules.courseId, courseId)),
      completedCount: transaction.$count(
        moduleProgress,
        eq(moduleProgress.enrollmentId, enrollments.id),
      ),
    })
    .from(enrollments)
    .where(condition);
  const results = rows.map(({ id, status, completedCount, moduleCount }) => {
    const progressPct = calculateProgressPercent(completedCount, moduleCount);
    return { id, progressPct, status: getStatusForProgress(status, progressPct) };
  });

  return transaction
    .update(enrollments)
    .set({ progressPct: sql`result.progress_pct`, status: sql`result.status` })
    .from(
      sql`unnest(
        ${sql.param(results.map(({ id }) => id))}::uuid[],
        ${sql.param(results.map(({ progressPct }) => progressPct))}::integer[],
        ${sql.param(results.map(({ status }) => status))}::enrollment_status[]
      ) as result(id, progress_pct, status)`,
    )
    .where(eq(enrollments.id, sql`result.id`))
    .returning(enrollmentColumns);
}
