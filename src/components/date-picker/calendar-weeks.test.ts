import { listCalendarWeeks } from './calendar-weeks';

it('starts on the Monday of the month’s first week', () => {
  const [firstWeek] = listCalendarWeeks(new Date(2027, 0, 20));

  expect(firstWeek[0]).toBe('2026-12-28');
});

it('includes the sixth week of a month', () => {
  expect(listCalendarWeeks(new Date(2027, 4, 1))[5][0]).toBe('2027-05-31');
});

it('includes a leap day', () => {
  expect(listCalendarWeeks(new Date(2028, 1, 1)).flat()).toContain('2028-02-29');
});
