import { getTableColumns, sql } from 'drizzle-orm';
import { buildJsonTimestamp } from '../../db/json.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { milestoneCompletedAt } from '../progress/progress.columns.ts';

/** The fields of a `Milestone`, with `courses` in scope. */
export const milestoneColumns = {
  ...getTableColumns(milestones),
  // The SQL form of `calculateDueDate`, because the database sorts and filters by it.
  dueDate: sql<string>`(${courses.intakeDate} + 7 * ${milestones.dueWeek} - 1)`,
};

/** The JSON fields of a `StudentMilestone`, with `courses` and `enrollments` in scope. */
export const studentMilestoneColumns = {
  ...milestoneColumns,
  completedAt: buildJsonTimestamp(milestoneCompletedAt),
};
