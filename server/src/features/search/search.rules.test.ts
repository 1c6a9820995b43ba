import { expect, it } from 'vitest';
import { matchesSearchQuery } from './search.rules.ts';

it.each([
  ['letter case', 'Pattern Cutting', 'PATTERN'],
  ['accents', 'Crêpe de Chine', 'crepe'],
  ['word order', 'Pattern Cutting', 'cutting pattern'],
  ['curly apostrophes', 'Men’s Tailoring', "men's"],
  ['invisible characters', 'Asha Verma', '\u200eAsha Verma\u200b'],
  ['stroked letters', 'Đông Hồ Prints', 'dong ho'],
])('ignores %s', (_difference, text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

it('requires every term of the query', () => {
  expect(matchesSearchQuery('Pattern Cutting', 'pattern draping')).toBe(false);
});
