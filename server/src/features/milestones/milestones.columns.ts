import { eq, getTableColumns, sql } from 'drizzle-orm';
import { buildJsonArray, buildJsonTimestamp, selectJsonObjects } from '../../db/json.ts';
import { courses, milestoneImages, milestones } from '../../db/schema/courses.ts';
import { files } from '../../db/schema/files.ts';
import { imageColumns } from '../materials/materials.columns.ts';
import { milestoneCompletedAt } from '../progress/progress.columns.ts';
import { DEFAULT_DUE_TIME } from '../submissions/submissions.rules.ts';

const { creationOrder, instructions, ...tableColumns } = getTableColumns(milestones);

// The SQL form of `calculateDueDate`, because the database sorts and filters by it.
const dueDate = sql<string>`(${courses.intakeDate} + 7 * (${milestones.dueWeek} - 1) + ${milestones.dueDay} - 1)`;

const images = selectJsonObjects(imageColumns)
  .from(milestoneImages)
  .innerJoin(files, eq(files.key, milestoneImages.fileKey))
  .where(eq(milestoneImages.milestoneId, milestones.id))
  .orderBy(files.key);

/** The sort key of every list of milestones, with `courses` in scope. */
export const milestoneOrder = sql`${dueDate}, coalesce(${milestones.dueTime}, ${DEFAULT_DUE_TIME}), ${creationOrder}, ${milestones.id}`;

/** The fields of a `Milestone`, with `courses` in scope. */
export const milestoneColumns = {
  ...tableColumns,
  dueDate,
  instructions,
  images: buildJsonArray(images),
};

/** The JSON fields of a `StudentMilestone`, with `courses` and `enrollments` in scope. */
export const studentMilestoneColumns = {
  ...tableColumns,
  dueDate,
  completedAt: buildJsonTimestamp(milestoneCompletedAt),
};
