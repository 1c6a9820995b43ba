import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { formatDate } from '@/lib/dates';
import type { Course } from '@/services/generated/api';

/** "Week 6 of 12", the start date before the first week, and undefined after the last. */
export function describeCourseWeek(
  { intakeDate, durationWeeks }: Pick<Course, 'intakeDate' | 'durationWeeks'>,
  today: string,
): string | undefined {
  const week = Math.floor(differenceInCalendarDays(parseISO(today), parseISO(intakeDate)) / 7) + 1;
  if (week < 1) return t('learning.startsOn', { date: formatDate(intakeDate) });
  return week <= durationWeeks ? t('learning.currentWeek', { week, durationWeeks }) : undefined;
}
