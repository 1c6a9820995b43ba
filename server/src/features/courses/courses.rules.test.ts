import { expect, it } from 'vitest';
import { calculateEndDate, getCourseStatus } from './courses.rules.ts';

const SCHEDULE = { intakeDate: '2027-03-01', durationWeeks: 12 };

it.each([
  [3, '2027-02-28', 'open'],
  [3, '2027-03-01', 'started'],
  [0, '2027-02-28', 'full'],
  [0, '2027-03-02', 'full'],
  [3, '2027-05-23', 'started'],
  [3, '2027-05-24', 'ended'],
  [0, '2027-05-24', 'ended'],
])('with %i seats left on %s a course is %s', (seatsLeft, today, expectedStatus) => {
  expect(getCourseStatus({ ...SCHEDULE, seatsLeft }, today)).toBe(expectedStatus);
});

it('ends a course on the last day of its last week', () => {
  expect(calculateEndDate(SCHEDULE)).toBe('2027-05-23');
});
