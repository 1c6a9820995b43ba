import { limitTextEdit } from './limit-text-edit';

it.each([
  ['keeps five emoji', '', '🧵🧵🧵🧵🧵', '🧵🧵🧵🧵🧵'],
  ['truncates a paste between emoji', 'a', 'a🧵🧵🧵🧵🧵', 'a🧵🧵🧵🧵'],
  ['ignores a flag that does not fit', 'abcd', 'abcd🇮🇳', 'abcd'],
  ['truncates a paste between flags', '', '🇮🇳🇫🇷🇯🇵', '🇮🇳🇫🇷'],
  ['ignores a joined emoji that does not fit', 'ab', 'ab👩🏽‍🎨', 'ab'],
  ['keeps a letter together with its combining accent', '', 'piqué'.normalize('NFD'), 'piqu'],
  ['ignores a character after full text', 'abcde', 'abcdee', 'abcde'],
  ['ignores a character inside full text', 'abcde', 'ab🧵cde', 'abcde'],
  ['keeps the text after a paste', 'abc', 'a1234bc', 'a12bc'],
  ['keeps the text after a replaced selection', 'abcde', 'a1234de', 'a12de'],
])('%s at a limit of 5', (_title, previousText, editedText, expectedText) => {
  expect(limitTextEdit(previousText, editedText, 5)).toBe(expectedText);
});
