import { foldCharacters, foldText } from '@/domain/text-folding';

/** Returns the words of `query` as they were typed. */
export function splitQuery(query: string): string[] {
  return query.split(/[\s"“”]+/).filter((word) => foldCharacters(word) !== '');
}

export function parseTerms(query: string): string[] {
  return splitQuery(foldCharacters(query));
}

/** Returns `words` as a phrase when `foldedText` holds it, otherwise the longest matching word. */
export function findBestMatch(
  foldedText: string,
  words: string[],
): { text: string; offset: number } {
  const matches = [words.join(' '), ...words]
    .sort((first, second) => second.length - first.length)
    .map((text) => ({ text, offset: foldedText.indexOf(foldText(text)) }));
  return matches.find(({ offset }) => offset >= 0) ?? { text: '', offset: 0 };
}
