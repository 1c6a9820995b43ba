import { expect, it } from 'vitest';
import { normalizePdfText } from './pdf-text.ts';

it.each([
  ['a hyphenation mark', 'Möbius\ufffeband', 'Möbiusband'],
  ['a soft hyphen before a line break', 'inter\u00ad\r\nfacing', 'interfacing'],
  ['ligatures', 'chiﬀon ﬁtting', 'chiffon fitting'],
  ['line breaks and control characters', ' warp\r\nand\0 weft ', 'warp and weft'],
  ['a combining accent', 'cre\u0302pe', 'crêpe'],
])('normalizes %s', (_case, text, expectedText) => {
  expect(normalizePdfText(text)).toBe(expectedText);
});

it('keeps fractions and superscripts', () => {
  expect(normalizePdfText('⅝ inch, 12 m²')).toBe('⅝ inch, 12 m²');
});
