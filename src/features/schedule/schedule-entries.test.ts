import '@/i18n/i18n';
import ICAL from 'ical.js';
import { formatCalendar } from './format-calendar';
import { planReminders } from './plan-reminders';
import { createCalendarEvent, selectScheduleEntries } from './schedule-entries';

const NOW = new Date('2027-01-08T12:00');

/** The milestone is due on 1 March in the course's time zone, and at `localTime` in the phone's. */
function createEntries(localTime) {
  const deadline = new Date(`${localTime}:59.999`).toISOString();
  return selectScheduleEntries({
    enrollments: [{ course: { id: 'draping', title: 'Draping' } }],
    milestones: [
      {
        id: 'toile',
        courseId: 'draping',
        title: 'Toile',
        dueWeek: 6,
        dueDate: '2027-03-01',
        deadline,
      },
    ],
  });
}

it('plans a reminder for the day before the local deadline, with its time', () => {
  expect(planReminders(createEntries('2027-02-28T22:00'), NOW)).toMatchObject([
    { body: 'Draping · Week 6 · by\u00a022:00', triggerAt: new Date('2027-02-27T09:00').getTime() },
  ]);
});

it('exports a deadline with a time as an event at that time', () => {
  const calendar = ICAL.Component.fromString(
    formatCalendar(createEntries('2027-03-01T17:00'), NOW),
  );

  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));

  expect(event.startDate.toJSDate()).toEqual(new Date('2027-03-01T17:00'));
});

it('creates an all-day event for a deadline at the end of the day', () => {
  const [entry] = createEntries('2027-03-01T23:59');

  expect(createCalendarEvent(entry)).toEqual({
    title: 'Toile',
    notes: 'Draping · Week 6',
    date: '2027-03-01',
  });
});
