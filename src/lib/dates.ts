import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

// `parseISO` reads YYYY-MM-DD as local midnight, so a calendar date keeps its day in any time zone.

/** Formats `date` as YYYY-MM-DD in the phone's time zone. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return formatCalendarDate(new Date());
}

/** Formats a calendar date or a timestamp: "14 Jan", with the year when it is not the current one. */
export function formatDate(isoValue: string): string {
  const date = parseISO(isoValue);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats a calendar date or a timestamp with a date-fns `pattern`. */
export function formatDateAs(isoValue: string, pattern: string): string {
  return format(parseISO(isoValue), pattern);
}

/** Negative when `date` has passed. */
export function countDaysUntil(date: string): number {
  return differenceInCalendarDays(parseISO(date), new Date());
}
