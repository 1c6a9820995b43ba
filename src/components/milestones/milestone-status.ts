import { t } from 'i18next';
import { countDaysUntil, getToday } from '@/lib/dates';
import type { StudentMilestone } from '@/services/generated/api';
import type { Tone } from '@/theme/tones';
import { isPastDue } from '@server/features/submissions/submissions.rules';
import { getLocalDueDate } from './deadline';

/** Includes today, as the schedule's row of days does. */
const DUE_SOON_DAYS = 7;

export type MilestoneStatus = 'overdue' | 'soon' | 'later' | 'done';

export const MILESTONE_TONES: Record<MilestoneStatus, Tone> = {
  overdue: 'danger',
  soon: 'warning',
  later: 'neutral',
  done: 'primary',
};

export function getMilestoneStatus(milestone: StudentMilestone): MilestoneStatus {
  if (milestone.completedAt) return 'done';
  if (isPastDue(milestone, getToday())) return 'overdue';
  return countDaysUntil(getLocalDueDate(milestone)) < DUE_SOON_DAYS ? 'soon' : 'later';
}

/** Describes `dueDate` from today: "tomorrow", "in 6 days", "3 days ago". */
export function describeDueDate(dueDate: string): string {
  const dayCount = countDaysUntil(dueDate);
  if (dayCount === 0) return t('learning.milestone.today');
  return dayCount > 0
    ? t('learning.milestone.inDays', { count: dayCount })
    : t('learning.milestone.daysAgo', { count: -dayCount });
}
