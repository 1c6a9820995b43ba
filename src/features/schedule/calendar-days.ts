import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatDateAs } from '@/lib/dates';

/** Takes and returns a calendar date, YYYY-MM-DD. */
export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Formats a calendar date as "Thursday 14 January". */
export function formatDayName(date: string): string {
  return formatDateAs(date, 'EEEE d MMMM');
}
