import { formatQuotation } from './format-quotation';

it.each([
  ['Leave the toile\r\n on\u00a0the form ', 'Leave the toile on the form'],
  ['cr\0êpe', 'crêpe'],
  [' \n', null],
])('formats %j as %j', (selectedText, expectedQuotation) => {
  expect(formatQuotation(selectedText)).toBe(expectedQuotation);
});

it('truncates a selection to 1,000 characters', () => {
  expect(formatQuotation('a'.repeat(1001))).toBe(`${'a'.repeat(999)}…`);
});
