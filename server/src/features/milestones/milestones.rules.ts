import { COURSE_LIMITS } from '../courses/courses.rules.ts';

export const MILESTONE_LIMITS = {
  title: { min: 1, max: 120 },
  dueWeek: COURSE_LIMITS.durationWeeks,
} as const;

interface ScheduledMilestone {
  id: string;
  dueDate: string;
}

/** Returns the last day of week `dueWeek`. UTC keeps the result equal in every time zone. */
export function calculateDueDate(intakeDate: string, dueWeek: number): string {
  const date = new Date(`${intakeDate}T00:00:00Z`);
  date.setUTCDate(date.getUTCDate() + 7 * dueWeek - 1);
  return date.toISOString().slice(0, 10);
}

/** Orders by `dueDate`. The id keeps milestones of one day in the same order in every list. */
export function compareMilestones(first: ScheduledMilestone, second: ScheduledMilestone): number {
  if (first.dueDate !== second.dueDate) return first.dueDate < second.dueDate ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/** The earliest open milestone due on `today` or later, otherwise the earliest overdue one. */
export function selectNextMilestone<
  Milestone extends ScheduledMilestone & { completedAt: Date | string | null },
>(
  milestones: readonly Milestone[],
  today: string,
): { nextMilestone: Milestone | null; overdueCount: number } {
  const openMilestones = milestones
    .filter(({ completedAt }) => !completedAt)
    .sort(compareMilestones);
  const upcomingMilestone = openMilestones.find(({ dueDate }) => dueDate >= today);
  return {
    nextMilestone: upcomingMilestone ?? openMilestones[0] ?? null,
    overdueCount: openMilestones.filter(({ dueDate }) => dueDate < today).length,
  };
}
