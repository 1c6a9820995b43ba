import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { ApiError } from '../../http/api-error.ts';
import { calculateMilestoneDates } from '../milestones/milestones.rules.ts';
import { needsDeadline } from '../submissions/submissions.rules.ts';
import type { CourseRow } from './course-locks.ts';

function resolveDeadline(
  course: CourseRow,
  milestone: typeof milestones.$inferSelect,
): Date | null {
  if (needsDeadline(milestone) && !course.timeZone) {
    throw new ApiError(
      'time_zone_required',
      `course ${course.id} needs a timeZone for a milestone with dueTime or requiresSubmission`,
    );
  }
  const { deadline } = calculateMilestoneDates(course, milestone);
  return deadline ? new Date(deadline) : null;
}

/**
 * Call with the course's lock after changing the milestones that match `condition`, or their course.
 * `deadline` is stored because PostgreSQL may lack a zone name that phones use, such as Asia/Calcutta.
 */
export async function updateDeadlines(transaction: Transaction, condition: SQL): Promise<void> {
  const rows = await transaction
    .select({ course: courses, milestone: milestones })
    .from(milestones)
    .innerJoin(courses, eq(courses.id, milestones.courseId))
    .where(condition);
  for (const { course, milestone } of rows) {
    const deadline = resolveDeadline(course, milestone);
    if (deadline?.getTime() === milestone.deadline?.getTime()) continue;
    await transaction.update(milestones).set({ deadline }).where(eq(milestones.id, milestone.id));
  }
}
