import { COURSE_LIMITS } from '../courses/courses.rules.ts';
import {
  calculateDeadline,
  DEFAULT_DUE_TIME,
  isPastDue,
  needsDeadline,
} from '../submissions/submissions.rules.ts';

export const MILESTONE_LIMITS = {
  title: { min: 1, max: 120 },
  dueWeek: COURSE_LIMITS.durationWeeks,
  dueDay: { min: 1, max: 7 },
  instructions: { max: 100_000 },
} as const;

/** The fields of a milestone that is created with only a `title` and a `dueWeek`. */
export const MILESTONE_DEFAULTS = {
  dueDay: 7,
  dueTime: null,
  deadline: null,
  moduleId: null,
  instructions: null,
  images: [],
  requiresSubmission: false,
};

interface ScheduledMilestone {
  dueDate: string;
  dueTime: string | null;
  deadline: Date | string | null;
}

/** Returns day `dueDay` of week `dueWeek`. UTC keeps the result equal in every time zone. */
export function calculateDueDate(
  intakeDate: string,
  dueWeek: number,
  dueDay: number = MILESTONE_DEFAULTS.dueDay,
): string {
  const date = new Date(`${intakeDate}T00:00:00Z`);
  date.setUTCDate(date.getUTCDate() + 7 * (dueWeek - 1) + dueDay - 1);
  return date.toISOString().slice(0, 10);
}

export function calculateMilestoneDates(
  { intakeDate, timeZone }: { intakeDate: string; timeZone?: string | null },
  milestone: {
    dueWeek: number;
    dueDay: number;
    dueTime: string | null;
    requiresSubmission: boolean;
  },
): { dueDate: string; deadline: string | null } {
  const dueDate = calculateDueDate(intakeDate, milestone.dueWeek, milestone.dueDay);
  if (!timeZone || !needsDeadline(milestone)) return { dueDate, deadline: null };
  return {
    dueDate,
    deadline: calculateDeadline(dueDate, milestone.dueTime, timeZone).toISOString(),
  };
}

function getSortKey({ dueDate, dueTime }: ScheduledMilestone): string {
  return `${dueDate} ${dueTime ?? DEFAULT_DUE_TIME}`;
}

/** Sorting is stable, so milestones with one deadline keep the server's order: that of creation. */
export function compareMilestones(first: ScheduledMilestone, second: ScheduledMilestone): number {
  if (getSortKey(first) === getSortKey(second)) return 0;
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

/** The earliest open milestone that is not overdue, otherwise the earliest overdue one. */
export function selectNextMilestone<
  Milestone extends ScheduledMilestone & { completedAt: Date | string | null },
>(
  milestones: readonly Milestone[],
  today: string,
): { nextMilestone: Milestone | null; overdueCount: number } {
  const openMilestones = milestones
    .filter(({ completedAt }) => !completedAt)
    .sort(compareMilestones);
  const upcomingMilestone = openMilestones.find((milestone) => !isPastDue(milestone, today));
  return {
    nextMilestone: upcomingMilestone ?? openMilestones[0] ?? null,
    overdueCount: openMilestones.filter((milestone) => isPastDue(milestone, today)).length,
  };
}
