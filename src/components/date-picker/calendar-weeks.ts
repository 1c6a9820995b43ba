import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatCalendarDate } from '@/lib/dates';

/** The most that a month spans. A fixed count keeps the calendar's height between months. */
const WEEK_COUNT = 6;

/** The dates of `month` as YYYY-MM-DD, in weeks from Monday that its adjacent months fill up. */
export function listCalendarWeeks(month: Date): string[][] {
  const start = startOfISOWeek(startOfMonth(month));
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) =>
      formatCalendarDate(addDays(start, weekIndex * 7 + dayIndex)),
    ),
  );
}
