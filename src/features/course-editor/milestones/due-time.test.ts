import { parseDueTime } from './due-time';

it.each([
  ['17:00', '17:00'],
  [' 9.30 ', '09:30'],
  ['930', '09:30'],
  ['1700', '17:00'],
  ['17', '17:00'],
  ['17h15', '17:15'],
  ['5:30\u202fPM', '17:30'],
  ['12 a.m.', '00:00'],
  ['12pm', '12:00'],
  ['\u200e１７：００', '17:00'],
])('parses %j as %s', (input, expectedTime) => {
  expect(parseDueTime(input)).toBe(expectedTime);
});

it.each(['', '24:00', '17:60', '17:5', '13pm', 'noon'])('rejects %j', (input) => {
  expect(parseDueTime(input)).toBeNull();
});
