import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatCalendarDate } from '@/lib/dates';

/** The most that a month spans. A fixed count keeps the calendar's height between months. */
const WEEK_COUNT = 6;

/** The dates of `month` as YYYY-MM-DD, in weeks from Monday. A day of another month is null. */
export function listCalendarWeeks(month: Date): (string | null)[][] {
  const start = startOfMonth(month);
  const dates = eachDayOfInterval({ start, end: endOfMonth(month) }).map(formatCalendarDate);
  const offset = getISODay(start) - 1;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => dates[weekIndex * 7 + dayIndex - offset] ?? null),
  );
}
