import { isRefusedSubmission } from './unsent-submissions';

it.each([
  [null, false],
  ['timeout', false],
  ['internal_error', false],
  ['not_enrolled', true],
])('with errorCode %s, isRefusedSubmission returns %s', (errorCode, expectedResult) => {
  expect(isRefusedSubmission({ errorCode })).toBe(expectedResult);
});
