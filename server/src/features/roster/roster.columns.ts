import { lt, sql, type Column, type SQL } from 'drizzle-orm';
import { courses, milestones } from '../../db/schema/courses.ts';
import { milestoneColumns, milestoneOrder } from '../milestones/milestones.columns.ts';
import { milestoneCompletedAt } from '../progress/progress.columns.ts';

/** A milestone with a deadline is compared with `now`, and any other with the client's date. */
export interface ReportTime {
  today: string;
  now: Date;
}

/** The SQL form of `isPastDue`, with `milestones` and `courses` in scope. */
export function buildPastDueCondition({ today, now }: ReportTime): SQL<boolean> {
  return sql`coalesce(${lt(milestones.deadline, now)}, ${milestoneColumns.dueDate} < ${today})`;
}

/** With `milestones`, `courses` and `enrollments` in scope. */
export function buildOverdueCondition(time: ReportTime): SQL<boolean> {
  return sql`(${buildPastDueCondition(time)} and ${milestoneCompletedAt} is null)`;
}

function selectOverdueMilestones(column: Column, time: ReportTime): SQL {
  return sql`select ${column} from ${milestones}
    where ${milestones.courseId} = ${courses.id} and ${buildOverdueCondition(time)}`;
}

/** `column` of each overdue milestone, with `courses` and `enrollments` in scope. */
export function buildOverdueList(column: Column, time: ReportTime): SQL<string[]> {
  return sql`array(${selectOverdueMilestones(column, time)} order by ${milestoneOrder})`;
}

/** The student has an overdue milestone. With `courses` and `enrollments` in scope. */
export function buildBehindCondition(time: ReportTime): SQL<boolean> {
  return sql`exists(${selectOverdueMilestones(milestones.id, time)})`;
}

export function countMatchingRows(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})::int`;
}
