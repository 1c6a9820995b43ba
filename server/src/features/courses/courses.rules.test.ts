import { expect, it } from 'vitest';
import { getCourseStatus } from './courses.rules.ts';

it.each([
  [3, '2027-02-28', 'open'],
  [3, '2027-03-01', 'started'],
  [0, '2027-02-28', 'full'],
  [0, '2027-03-02', 'full'],
])('with %i seats left on %s a course is %s', (seatsLeft, today, expectedStatus) => {
  expect(getCourseStatus({ seatsLeft, intakeDate: '2027-03-01' }, today)).toBe(expectedStatus);
});
