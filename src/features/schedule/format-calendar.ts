import ICAL from 'ical.js';
import { addCalendarDays } from './calendar-days';
import { describeEntry, type ScheduleEntry } from './schedule-entries';

const MINUTE_MS = 60_000;

// RFC 5545 allows 75 octets a line, and the library does not count the space that starts a fold.
ICAL.foldLength = 74;

/** RFC 5545, 3.3.11. A TEXT value holds no control character except a line break. */
function sanitizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?!\n)\p{Cc}/gu, ' ');
}

/** Returns a jCal component (RFC 7265). */
function createEventComponent(entry: ScheduleEntry, now: Date): unknown[] {
  const properties = [
    ['uid', {}, 'text', entry.id],
    ['dtstamp', {}, 'date-time', ICAL.Time.fromJSDate(now, true).toString()],
    // An event replaces an imported one with the same UID only if its SEQUENCE is higher.
    ['sequence', {}, 'integer', Math.floor(now.getTime() / MINUTE_MS)],
    ['dtstart', {}, 'date', entry.dueDate],
    ['dtend', {}, 'date', addCalendarDays(entry.dueDate, 1)],
    ['summary', {}, 'text', sanitizeText(entry.title)],
    ['description', {}, 'text', sanitizeText(describeEntry(entry))],
    ['transp', {}, 'text', 'TRANSPARENT'],
  ];
  return ['vevent', properties, []];
}

/** Formats `entries` as an iCalendar file of all-day events. */
export function formatCalendar(entries: ScheduleEntry[], now: Date): string {
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Croquis//Schedule//EN'],
  ];
  const events = entries.map((entry) => createEventComponent(entry, now));
  return ICAL.stringify(['vcalendar', properties, events]);
}
