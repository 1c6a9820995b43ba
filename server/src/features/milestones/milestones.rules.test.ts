import { describe, expect, it } from 'vitest';
import { calculateDueDate, selectNextMilestone } from './milestones.rules.ts';

it.each([
  ['2027-03-01', 1, '2027-03-07'],
  ['2028-02-23', 1, '2028-02-29'],
  ['2027-12-20', 3, '2028-01-09'],
])('an intake on %s has week %i due on %s', (intakeDate, dueWeek, expectedDate) => {
  expect(calculateDueDate(intakeDate, dueWeek)).toBe(expectedDate);
});

describe('selectNextMilestone', () => {
  const milestones = [
    { id: 'review', dueDate: '2027-03-21', completedAt: null },
    { id: 'toile', dueDate: '2027-03-14', completedAt: '2027-03-02T09:00:00.000Z' },
    { id: 'sketch', dueDate: '2027-03-07', completedAt: null },
  ];

  it.each([
    ['one due today', '2027-03-07', 'sketch', 0],
    ['an open one before an overdue or completed one', '2027-03-08', 'review', 1],
    ['the earliest overdue one when nothing later is open', '2027-03-22', 'sketch', 2],
  ])('selects %s', (_description, today, id, overdueCount) => {
    expect(selectNextMilestone(milestones, today)).toMatchObject({
      nextMilestone: { id },
      overdueCount,
    });
  });

  it('selects nothing when every milestone is complete', () => {
    expect(selectNextMilestone([milestones[1]], '2027-03-22')).toEqual({
      nextMilestone: null,
      overdueCount: 0,
    });
  });
});
