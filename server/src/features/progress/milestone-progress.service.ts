import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { milestones } from '../../db/schema/courses.ts';
import { enrollments, milestoneProgress } from '../../db/schema/enrollments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRecord } from '../../http/api-error.ts';
import { resolveEditTime } from '../../http/edit-time.ts';
import { createNotEnrolledError } from '../course-access/course-access.ts';
import { hasCourseAccess } from '../enrollments/enrollments.rules.ts';
import type { CompletionRequest } from './progress.schemas.ts';

/** Locks the milestone against deletion, and returns the id of the student's enrollment. */
async function lockUnlinkedMilestone(
  transaction: Transaction,
  studentId: string,
  milestoneId: string,
): Promise<{ enrollmentId: string }> {
  const [row] = await transaction
    .select({
      courseId: milestones.courseId,
      moduleId: milestones.moduleId,
      requiresSubmission: milestones.requiresSubmission,
      enrollment: { id: enrollments.id, status: enrollments.status },
    })
    .from(milestones)
    .leftJoin(
      enrollments,
      and(eq(enrollments.courseId, milestones.courseId), eq(enrollments.studentId, studentId)),
    )
    .where(eq(milestones.id, milestoneId))
    .for('key share', { of: milestones });
  const { courseId, moduleId, requiresSubmission, enrollment } = requireRecord(
    row,
    'milestone',
    milestoneId,
  );

  if (!enrollment || !hasCourseAccess(enrollment.status)) {
    throw createNotEnrolledError(courseId);
  }
  if (requiresSubmission) {
    throw new ApiError(
      'milestone_requires_submission',
      `milestone ${milestoneId} is completed by a submission`,
    );
  }
  if (moduleId) {
    throw new ApiError(
      'milestone_has_module',
      `milestone ${milestoneId} is completed with module ${moduleId}`,
    );
  }
  return { enrollmentId: enrollment.id };
}

export function completeMilestone(
  { database, clock }: Dependencies,
  studentId: string,
  milestoneId: string,
  request: CompletionRequest,
): Promise<void> {
  const completedAt = resolveEditTime(clock, request.completedAt);
  return database.transaction(async (transaction) => {
    const { enrollmentId } = await lockUnlinkedMilestone(transaction, studentId, milestoneId);
    await transaction
      .insert(milestoneProgress)
      .values({ enrollmentId, milestoneId, completedAt })
      .onConflictDoNothing();
  });
}

export function undoMilestoneCompletion(
  { database }: Dependencies,
  studentId: string,
  milestoneId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const { enrollmentId } = await lockUnlinkedMilestone(transaction, studentId, milestoneId);
    await transaction
      .delete(milestoneProgress)
      .where(
        and(
          eq(milestoneProgress.enrollmentId, enrollmentId),
          eq(milestoneProgress.milestoneId, milestoneId),
        ),
      );
  });
}
