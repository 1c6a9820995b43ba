import '@/i18n/i18n';
import ICAL from 'ical.js';
import { formatCalendar } from './format-calendar';

const NOW = new Date('2027-01-08T07:30:15.250Z');
const ENTRY = {
  id: '0b9f6f0e-6d5c-4a53-9d57-3f1f1d1f8a11',
  title: 'First toile fitting',
  courseTitle: 'Draping, Cut and Silhouette',
  dueWeek: 6,
  dueDate: '2027-12-31',
};

const formatEntry = (values, now = NOW) => formatCalendar([{ ...ENTRY, ...values }], now);

/** The round trip through UTF-8 would corrupt a character that a fold has split. */
function parseEvents(text) {
  const calendar = new ICAL.Component(ICAL.parse(Buffer.from(text).toString()));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

it('writes an all-day event that ends on the next day', () => {
  const [{ startDate, endDate }] = parseEvents(formatEntry());

  expect([startDate.toString(), endDate.toString()]).toEqual(['2027-12-31', '2028-01-01']);
});

it('names the course and week in the description', () => {
  expect(parseEvents(formatEntry())[0].description).toBe('Draping, Cut and Silhouette · Week 6');
});

it('keeps the UID when dueDate changes', () => {
  const [event] = parseEvents(formatEntry({ dueDate: '2028-01-07' }));

  expect(event.uid).toBe('0b9f6f0e-6d5c-4a53-9d57-3f1f1d1f8a11');
});

it('increases the sequence in a later export', () => {
  const [firstEvent] = parseEvents(formatEntry());
  const [laterEvent] = parseEvents(formatEntry({}, new Date('2027-01-09')));

  expect(laterEvent.sequence).toBeGreaterThan(firstEvent.sequence);
});

it('escapes the separators of a TEXT value', () => {
  expect(formatEntry({ title: 'a,b;c\\d' })).toContain('\r\nSUMMARY:a\\,b\\;c\\\\d\r\n');
});

it.each([
  'Toile, fitting; review: crêpe à Genève',
  'Line one\nEND:VEVENT\nBEGIN:VEVENT',
  'C:\\new\\patterns',
  'é'.repeat(120),
  '裁'.repeat(120),
  '🧵'.repeat(60),
])('keeps the title %j', (title) => {
  expect(parseEvents(formatEntry({ title })).map((event) => event.summary)).toEqual([title]);
});

it('normalises line breaks', () => {
  expect(parseEvents(formatEntry({ title: 'a\r\nb\rc' }))[0].summary).toBe('a\nb\nc');
});

it('replaces a control character with a space', () => {
  expect(parseEvents(formatEntry({ title: 'c\u0007d' }))[0].summary).toBe('c d');
});

it.each([
  ['a', 75],
  ['é', 75],
  ['裁', 74],
  ['🧵', 73],
])('folds a title of %s into lines of at most %i octets', (character, expectedLength) => {
  const lines = formatEntry({ title: character.repeat(160) }).split('\r\n');

  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(expectedLength);
});
