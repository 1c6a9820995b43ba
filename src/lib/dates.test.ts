import { execFileSync } from 'node:child_process';
import { countDaysUntil, formatDate, getToday } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 14, 23, 59) }));

it('returns the phone’s date until local midnight', () => {
  expect(getToday()).toBe('2027-01-14');
});

it.each([
  ['2027-03-01', '1 Mar'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatDate(date)).toBe(expectedText);
});

it.each([
  ['2027-01-13', -1],
  ['2027-01-14', 0],
  ['2027-01-15', 1],
])('counts the calendar days until %s as %i', (date, expectedCount) => {
  expect(countDaysUntil(date)).toBe(expectedCount);
});

// A test cannot change the time zone of its own process.
it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('keeps a calendar date in %s', (timeZone) => {
  const script = "require('./dates').formatDateAs('2027-03-01', 'EEE d MMM')";

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
  });

  expect(output.toString()).toBe('Mon 1 Mar\n');
});
