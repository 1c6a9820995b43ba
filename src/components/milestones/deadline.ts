import { t } from 'i18next';
import { formatCalendarDate, formatDate, formatDateAs } from '@/lib/dates';
import type { StudentMilestone } from '@/services/generated/api';
import { DEFAULT_DUE_TIME } from '@server/features/submissions/submissions.rules';

// `dueDate` and `dueTime` are in the course's time zone. A student reads them in the phone's.

type DatedMilestone = Pick<StudentMilestone, 'dueDate' | 'deadline'>;

export function getLocalDueDate({ dueDate, deadline }: DatedMilestone): string {
  return deadline ? formatCalendarDate(new Date(deadline)) : dueDate;
}

/** Returns HH:mm, or null for a milestone that is due at the end of the phone's day. */
export function getLocalDueTime({ deadline }: DatedMilestone): string | null {
  const time = deadline ? formatDateAs(deadline, 'HH:mm') : null;
  return time === DEFAULT_DUE_TIME ? null : time;
}

/** "by 17:00", or null without a time. */
export function describeDueTime(milestone: DatedMilestone): string | null {
  const time = getLocalDueTime(milestone);
  return time && t('schedule.byTime', { time });
}

/** "Thu 14 Jan, 17:00" */
export function formatDeadline(milestone: DatedMilestone): string {
  const dueDate = getLocalDueDate(milestone);
  const day = `${formatDateAs(dueDate, 'EEE')} ${formatDate(dueDate)}`;
  const time = getLocalDueTime(milestone);
  return time ? `${day}, ${time}` : day;
}

/** "Due Thu 14 Jan, 17:00" */
export function describeDeadline(milestone: DatedMilestone): string {
  return t('learning.milestone.due', { date: formatDeadline(milestone) });
}
