import { and, eq, sql, type Column, type SQLWrapper } from 'drizzle-orm';
import { milestones, modules } from '../../db/schema/courses.ts';
import { enrollments, milestoneProgress, moduleProgress } from '../../db/schema/enrollments.ts';
import { submissions } from '../../db/schema/submissions.ts';
import { subquery } from '../../db/subquery.ts';

function selectModuleCompletion(moduleId: Column): SQLWrapper {
  return subquery
    .select({ completedAt: moduleProgress.completedAt })
    .from(moduleProgress)
    .where(
      and(eq(moduleProgress.enrollmentId, enrollments.id), eq(moduleProgress.moduleId, moduleId)),
    );
}

const unlinkedMilestoneCompletion = subquery
  .select({ completedAt: milestoneProgress.completedAt })
  .from(milestoneProgress)
  .where(
    and(
      eq(milestoneProgress.enrollmentId, enrollments.id),
      eq(milestoneProgress.milestoneId, milestones.id),
    ),
  );

const firstSubmission = subquery
  .select({ submittedAt: submissions.submittedAt })
  .from(submissions)
  .where(
    and(
      eq(submissions.milestoneId, milestones.id),
      eq(submissions.enrollmentId, enrollments.id),
      eq(submissions.version, 1),
    ),
  );

/** For a query that has `enrollments` and `modules` in scope. Null while incomplete. */
export const moduleCompletedAt = selectModuleCompletion(modules.id);

/** For a query that has `enrollments` and `milestones` in scope. Null while incomplete. */
export const milestoneCompletedAt = sql`(case
  when ${milestones.requiresSubmission} then ${firstSubmission}
  when ${milestones.moduleId} is null then ${unlinkedMilestoneCompletion}
  else ${selectModuleCompletion(milestones.moduleId)}
end)`;
