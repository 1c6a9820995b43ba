import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { formatCalendarDate, formatDateAs } from '@/lib/dates';

/** Takes and returns a calendar date, YYYY-MM-DD. */
export function addCalendarDays(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

/** Formats a calendar date as "Thursday 14 January". */
export function formatDayName(date: string): string {
  return formatDateAs(date, 'EEEE d MMMM');
}
