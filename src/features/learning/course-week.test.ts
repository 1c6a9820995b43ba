import '@/i18n/i18n';
import { describeCourseWeek } from './course-week';

it.each([
  ['2020-03-01', 'Starts 2 Mar 2020'],
  ['2020-03-02', 'Week 1 of 12'],
  ['2020-03-08', 'Week 1 of 12'],
  ['2020-03-09', 'Week 2 of 12'],
  ['2020-05-24', 'Week 12 of 12'],
  ['2020-05-25', undefined],
])('describes %s as %j', (today, expectedText) => {
  expect(describeCourseWeek({ intakeDate: '2020-03-02', durationWeeks: 12 }, today)).toBe(
    expectedText,
  );
});
