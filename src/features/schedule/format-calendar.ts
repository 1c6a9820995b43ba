import ICAL from 'ical.js';
import type { CalendarEvent } from '@/device/calendar';
import { addCalendarDays } from './calendar-days';
import { createCalendarEvent, type ScheduleEntry } from './schedule-entries';

const MINUTE_MS = 60_000;

// RFC 5545 allows 75 octets a line, and the library does not count the space that starts a fold.
ICAL.foldLength = 74;

/** RFC 5545, 3.3.11. A TEXT value holds no control character except a line break. */
function sanitizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?!\n)\p{Cc}/gu, ' ');
}

function createTimeProperty(name: string, time: Date): unknown[] {
  return [name, {}, 'date-time', ICAL.Time.fromJSDate(time, true).toString()];
}

/** RFC 5545, 3.6.1. An event with a start time and no end takes no time. */
function createDateProperties({ date, startsAt }: CalendarEvent): unknown[][] {
  if (startsAt) return [createTimeProperty('dtstart', startsAt)];
  return [
    ['dtstart', {}, 'date', date],
    ['dtend', {}, 'date', addCalendarDays(date, 1)],
  ];
}

/** Returns a jCal component (RFC 7265). */
function createEventComponent(entry: ScheduleEntry, now: Date): unknown[] {
  const event = createCalendarEvent(entry);
  const properties = [
    ['uid', {}, 'text', entry.id],
    createTimeProperty('dtstamp', now),
    // An event replaces an imported one with the same UID only if its SEQUENCE is higher.
    ['sequence', {}, 'integer', Math.floor(now.getTime() / MINUTE_MS)],
    ...createDateProperties(event),
    ['summary', {}, 'text', sanitizeText(event.title)],
    ['description', {}, 'text', sanitizeText(event.notes)],
    ['transp', {}, 'text', 'TRANSPARENT'],
  ];
  return ['vevent', properties, []];
}

/** Formats `entries` as an iCalendar file. */
export function formatCalendar(entries: ScheduleEntry[], now: Date): string {
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Croquis//Schedule//EN'],
  ];
  const events = entries.map((entry) => createEventComponent(entry, now));
  return ICAL.stringify(['vcalendar', properties, events]);
}
