import '@/i18n/i18n';
import { AppError } from './app-error';
import { describeError } from './error-messages';

it('selects the text by the error’s code', () => {
  expect(describeError(new AppError('course_full', 'seatsLeft is 0'))).toBe('Course is full.');
});

it.each([
  ['a code from a newer server', new AppError('course_archived', 'course is archived')],
  ['an error without a code', new TypeError('undefined is not a function')],
])('uses the general text for %s', (_description, error) => {
  expect(describeError(error)).toBe('Something went wrong. Try again.');
});
