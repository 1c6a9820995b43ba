import { expect, it } from 'vitest';
import { calculateDeadline, getSubmissionStatus, isPastDue } from './submissions.rules.ts';

it.each([
  ['2027-01-14', '17:00', 'Asia/Kolkata', '2027-01-14T11:30:59.999Z'],
  ['2027-01-14', null, 'America/Los_Angeles', '2027-01-15T07:59:59.999Z'],
  ['2027-01-14', '00:00', 'UTC', '2027-01-14T00:00:59.999Z'],
  ['2027-01-14', '00:30', 'Pacific/Kiritimati', '2027-01-13T10:30:59.999Z'],
  // Before, inside and after the hour that a clock change skips.
  ['2027-03-27', '17:00', 'Europe/Berlin', '2027-03-27T16:00:59.999Z'],
  ['2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:59.999Z'],
  ['2027-03-28', '03:00', 'Europe/Berlin', '2027-03-28T01:00:59.999Z'],
  // Before and inside the hour that a clock change repeats.
  ['2027-11-07', '00:30', 'America/New_York', '2027-11-07T04:30:59.999Z'],
  ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T06:30:59.999Z'],
])('ends %s at %s in %s at %s', (dueDate, dueTime, timeZone, expectedDeadline) => {
  expect(calculateDeadline(dueDate, dueTime, timeZone).toISOString()).toBe(expectedDeadline);
});

it.each([
  ['a past deadline on the due date', '2027-01-14T11:30:59.999Z', '2027-01-14', true],
  ['a future deadline after the due date', '2027-01-14T23:59:59.999Z', '2027-01-15', false],
  ['no deadline on the due date', null, '2027-01-14', false],
  ['no deadline after the due date', null, '2027-01-15', true],
])('isPastDue handles %s', (_description, deadline, today, expectedResult) => {
  const now = new Date('2027-01-14T12:00Z');

  expect(isPastDue({ dueDate: '2027-01-14', deadline }, today, now)).toBe(expectedResult);
});

it.each([
  [{}, 'to_review'],
  [{ grade: 'B' }, 'ready'],
  [{ isRevisionRequested: true }, 'ready'],
  [{ returnedAt: '2027-01-15T09:00:00Z' }, 'returned'],
])('gives a submission with %j the status %s', (submission, expectedStatus) => {
  expect(getSubmissionStatus(submission)).toBe(expectedStatus);
});
