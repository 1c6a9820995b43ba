import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import { courses, milestones } from '../../db/schema/courses.ts';
import { calculateDueDate } from '../milestones/milestones.rules.ts';
import type { DeadlineChange, DueDateTime } from './notifications.schemas.ts';
import { recordCourseChanges, type CourseChanges } from './record-course-changes.ts';
import type { NotificationContext } from './record-notification.ts';

export type MilestoneDeadlines = CourseChanges<DueDateTime>;
type DeadlinesById = MilestoneDeadlines['newValues'];

export async function readDeadlines(
  transaction: Transaction,
  courseId: string,
): Promise<DeadlinesById> {
  const { id, title, dueWeek, dueDay, dueTime } = milestones;
  const { intakeDate, timeZone } = courses;
  const rows = await transaction
    .select({ id, title, dueWeek, dueDay, dueTime, intakeDate, timeZone })
    .from(milestones)
    .innerJoin(courses, eq(courses.id, milestones.courseId))
    .where(eq(courses.id, courseId));
  return Object.fromEntries(
    rows.map((row) => [
      row.id,
      {
        title: row.title,
        dueDate: calculateDueDate(row.intakeDate, row.dueWeek, row.dueDay),
        dueTime: row.dueTime,
        timeZone: row.dueTime && row.timeZone,
      },
    ]),
  );
}

/** `oldDeadlines` is the result of `readDeadlines` before the change, under the course's lock. */
export async function recordDeadlineChanges(
  transaction: Transaction,
  context: NotificationContext,
  oldDeadlines: DeadlinesById,
): Promise<void> {
  const newDeadlines = await readDeadlines(transaction, context.courseId);
  const changes: MilestoneDeadlines = { oldValues: {}, newValues: {} };
  for (const { milestoneId, title, oldValue, newValue } of listDeadlineChanges({
    oldValues: oldDeadlines,
    newValues: newDeadlines,
  })) {
    changes.oldValues[milestoneId] = oldValue;
    changes.newValues[milestoneId] = { ...newValue, title };
  }
  await recordCourseChanges(transaction, context, 'deadlines_moved', changes);
}

function pickDueDateTime({ dueDate, dueTime, timeZone }: DueDateTime): DueDateTime {
  return { dueDate, dueTime, timeZone };
}

/** The milestones whose values differ, by their new date. */
export function listDeadlineChanges({
  oldValues,
  newValues,
}: MilestoneDeadlines): DeadlineChange[] {
  return Object.entries(newValues)
    .map(([milestoneId, deadline]) => ({
      milestoneId,
      title: deadline.title,
      oldValue: pickDueDateTime(oldValues[milestoneId] ?? deadline),
      newValue: pickDueDateTime(deadline),
    }))
    .filter(({ oldValue, newValue }) => !isDeepStrictEqual(oldValue, newValue))
    .sort((first, second) => first.newValue.dueDate.localeCompare(second.newValue.dueDate));
}
