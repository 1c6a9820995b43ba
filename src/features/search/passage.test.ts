import { foldText } from '@/domain/text-folding';
import { buildPassage } from './passage';
import { parseTerms } from './text-matching';

function markMatches(text, query) {
  return buildPassage({ text, foldedText: foldText(text) }, parseTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['case and accents', 'Das Möbiusband ist', 'MOBIUSBAND', 'Das [Möbiusband] ist'],
  ['a decomposed accent', 'applique\u0301 work', 'appliqué', '[applique\u0301] work'],
  ['letters that fold to two', 'Maß und Größe', 'grosse', 'Maß und [Größe]'],
  ['a ligature before it', 'ﬁne ﬂax yarn', 'yarn', 'ﬁne ﬂax [yarn]'],
  ['surrogate pairs', '🧵 𝑥𝑦 = 𝑧 here', 'z', '🧵 𝑥𝑦 = [𝑧] here'],
  ['hyphens before it', 'ready-to-wear line', 'line', 'ready-to-wear [line]'],
  ['a hyphen that the text lost', 'in SchwarzWeiß', 'schwarz-weiß', 'in [SchwarzWeiß]'],
  ['letter spacing', 'T U L L E and T W I L L', 'twill', 'T U L L E and [T W I L L]'],
  ['spaces in a Hindi word', 'सि ला ई और', 'सिलाई', '[सि ला ई] और'],
  ['quotation marks in the query', 'the true bias', '“true bias”', 'the [true] [bias]'],
  ['regular expression syntax', 'cut 2 * 3 (bias)', '* (bias)', 'cut 2 [*] 3 [(bias)]'],
])('marks a match despite %s', (_difference, text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

it('cuts a long text at word boundaries around the match', () => {
  const text = `${'calico '.repeat(50)}selvedge${' grain'.repeat(50)}`;

  expect(markMatches(text, 'selvedge')).toBe(
    `…${'calico '.repeat(5)}[selvedge]${' grain'.repeat(14)}…`,
  );
});

it('drops the punctuation before a closing ellipsis', () => {
  expect(markMatches(`selvedge${' grain.'.repeat(50)}`, 'selvedge')).toMatch(/ grain…$/);
});

it('prefers the phrase to an earlier single term', () => {
  const text = `bias ${'calico '.repeat(50)}true bias`;

  expect(markMatches(text, 'true bias')).toMatch(/^….*\[true\] \[bias\]$/);
});

it('keeps the match of a script without spaces', () => {
  const text = `${'布'.repeat(300)}着物${'布'.repeat(300)}`;

  expect(markMatches(text, '着物')).toContain('布[着物]布');
});
