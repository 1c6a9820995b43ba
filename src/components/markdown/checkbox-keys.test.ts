import { CHECKBOX_LIMITS } from '@server/features/checklists/checklists.rules';
import { listCheckboxKeys } from './checkbox-keys';
import { parseMarkdown } from './parse-markdown';

const listKeys = (...items) =>
  listCheckboxKeys(parseMarkdown(items.map((text) => `- [ ] ${text}`).join('\n')));

it('derives the keys that saved states refer to', () => {
  expect(listKeys('Sew', 'Press', 'Press')).toEqual(['sew', 'press\nsew\n1', 'press\nsew\n2']);
});

it.each([
  ['an item is inserted above it', ['Wash', 'Cut', 'Pin'], 2],
  ['the item above it is removed', ['Pin'], 0],
  ['it is moved', ['Pin', 'Cut'], 0],
  ['it is made bold and upper case', ['Cut', '**PIN**'], 1],
  ['it is replaced', ['Cut', 'Tack'], -1],
])('locates a key after %s', (_change, items, expectedIndex) => {
  const [, key] = listKeys('Cut', 'Pin');

  expect(listKeys(...items).indexOf(key)).toBe(expectedIndex);
});

it('keeps the key of a repeated text when another repeat is inserted above it', () => {
  const [, key] = listKeys('Sew the side', 'Press', 'Sew the hem', 'Press');

  const keys = listKeys('Sew the dart', 'Press', 'Sew the side', 'Press', 'Sew the hem', 'Press');

  expect(keys.indexOf(key)).toBe(3);
});

it('keeps the key of a long repeated text within the limit', () => {
  const key = listKeys('a'.repeat(900), 'b'.repeat(900), 'b'.repeat(900)).at(-1);

  expect(key.length).toBeLessThanOrEqual(CHECKBOX_LIMITS.itemKey.max);
});
