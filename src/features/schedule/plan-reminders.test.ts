import '@/i18n/i18n';
import { planReminders } from './plan-reminders';

const ENTRY = {
  id: 'toile',
  title: 'First toile fitting',
  courseTitle: 'Draping',
  dueWeek: 6,
  dueDate: '2027-03-01',
  completedAt: null,
};
const NOW = new Date('2027-01-08T12:00');

it('plans a reminder for 9:00 local time on the day before', () => {
  expect(planReminders([ENTRY], NOW)).toEqual([
    {
      id: 'toile',
      title: 'Due tomorrow: First toile fitting',
      body: 'Draping · Week 6',
      triggerAt: new Date('2027-02-28T09:00').getTime(),
    },
  ]);
});

it.each([
  ['2027-02-28T08:59', 1],
  ['2027-02-28T09:00', 0],
])('at %s plans %i reminders', (now, expectedCount) => {
  expect(planReminders([ENTRY], new Date(now))).toHaveLength(expectedCount);
});

it('plans the earliest 64 of the open milestones', () => {
  const entries = Array.from({ length: 80 }, (_, index) => ({
    ...ENTRY,
    id: String(index),
    completedAt: index < 10 ? '2027-01-04T10:00:00Z' : null,
  }));

  const ids = planReminders(entries, NOW).map(({ id }) => id);

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([64, '10', '73']);
});
