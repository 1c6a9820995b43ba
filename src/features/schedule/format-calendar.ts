import { addCalendarDays } from './calendar-days';
import { describeEntry, type ScheduleEntry } from './schedule-entries';

const MAX_LINE_OCTETS = 75;
const MINUTE_MS = 60_000;

/** RFC 5545, 3.3.11. A TEXT value cannot hold other control characters. */
function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');
}

/** RFC 5545, 3.1. The limit counts UTF-8 octets, and a fold must not split a character. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = encoder.encode(character).length;
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      foldedLine += '\r\n ';
      octetCount = 1;
    }
    foldedLine += character;
    octetCount += characterOctets;
  }
  return foldedLine;
}

/** Converts an ISO 8601 date or instant to its basic format, in whole seconds. */
function convertToBasicFormat(isoValue: string): string {
  return isoValue.replace(/[-:]|\.\d+/g, '');
}

function listEventLines(entry: ScheduleEntry, now: Date): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:${entry.id}`,
    `DTSTAMP:${convertToBasicFormat(now.toISOString())}`,
    // An event replaces an imported one with the same UID only if its SEQUENCE is higher.
    `SEQUENCE:${Math.floor(now.getTime() / MINUTE_MS)}`,
    `DTSTART;VALUE=DATE:${convertToBasicFormat(entry.dueDate)}`,
    `DTEND;VALUE=DATE:${convertToBasicFormat(addCalendarDays(entry.dueDate, 1))}`,
    `SUMMARY:${escapeText(entry.title)}`,
    `DESCRIPTION:${escapeText(describeEntry(entry))}`,
    'TRANSP:TRANSPARENT',
    'END:VEVENT',
  ];
}

/** Formats `entries` as an iCalendar file of all-day events. */
export function formatCalendar(entries: ScheduleEntry[], now: Date): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Croquis//Schedule//EN',
    ...entries.flatMap((entry) => listEventLines(entry, now)),
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
