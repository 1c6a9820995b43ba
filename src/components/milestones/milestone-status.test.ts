import { getMilestoneStatus } from './milestone-status';

it.each([
  ['2027-01-06', 'overdue'],
  ['2027-01-07', 'soon'],
  ['2027-01-13', 'soon'],
  ['2027-01-14', 'later'],
])('on 7 January gives a milestone due on %s the status %s', (dueDate, expectedStatus) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 59) });

  expect(getMilestoneStatus({ dueDate, completedAt: null })).toBe(expectedStatus);
});
