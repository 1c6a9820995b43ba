import type { milestones } from '../../db/schema/courses.ts';
import { findMilestoneCompletedAt, type Completions } from '../progress/completions.ts';
import { calculateDueDate } from './milestones.rules.ts';
import type { Milestone, StudentMilestone } from './milestones.schemas.ts';

type MilestoneRow = typeof milestones.$inferSelect;

export function formatMilestone(
  { id, courseId, title, dueWeek, moduleId }: MilestoneRow,
  { intakeDate }: { intakeDate: string },
): Milestone {
  return { id, courseId, title, dueWeek, dueDate: calculateDueDate(intakeDate, dueWeek), moduleId };
}

export function formatStudentMilestone(
  row: MilestoneRow,
  course: { intakeDate: string },
  completions: Completions | undefined,
): StudentMilestone {
  return {
    ...formatMilestone(row, course),
    completedAt: findMilestoneCompletedAt(completions, row),
  };
}
