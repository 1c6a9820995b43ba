import { expect, it } from 'vitest';
import { formatCsv } from './format-csv.ts';

it.each([
  ...['1/2', '3-4', '1.10', '007', '1,5', '1 1/2', '50%', '£20', '(3)', '1E5', '-2', '１／２'],
  ...['Mar 1', '1-mar', 'SEPT2', 'March 2027', 'Mon 1 March', '2027-03-01T09:00Z', '10:30', '3 pm'],
  ...['TRUE', 'False', '#N/A', "'Tis the season"],
])('prefixes %j with one apostrophe', (text) => {
  expect(formatCsv([[text]])).toBe(`\ufeff"'${text}"\r\n`);
});

it.each(['Week 1', 'Toile 1/2', 'Marker 2', 'May', 'A', 'E', 'True bias', 'mai2@example.com', ''])(
  'leaves %j unchanged',
  (text) => {
    expect(formatCsv([[text]])).toBe(`\ufeff"${text}"\r\n`);
  },
);

it('writes a number as a number', () => {
  expect(formatCsv([[37]])).toBe('\ufeff37\r\n');
});
