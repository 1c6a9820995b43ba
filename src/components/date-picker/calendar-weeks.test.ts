import { listCalendarWeeks } from './calendar-weeks';

it('starts a month on its weekday, counted from Monday', () => {
  const [firstWeek] = listCalendarWeeks(new Date(2027, 0, 20));

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

it('holds a month that spans six weeks', () => {
  expect(listCalendarWeeks(new Date(2027, 4, 1))[5][0]).toBe('2027-05-31');
});

it('includes a leap day', () => {
  expect(listCalendarWeeks(new Date(2028, 1, 1)).flat()).toContain('2028-02-29');
});
