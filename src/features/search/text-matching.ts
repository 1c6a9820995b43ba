import { normalizeSearchText } from '@server/features/search/search.rules';

/** Hyphens are ignored too, because a PDF's text loses one that falls at the end of a line. */
export function foldText(text: string): string {
  return normalizeSearchText(text).replace(/[-\u2010]/g, '');
}

export function parseTerms(query: string): string[] {
  return foldText(query).replaceAll('"', ' ').split(/\s+/).filter(Boolean);
}

/** Returns the terms as a phrase when `foldedText` holds it, otherwise its longest matching term. */
export function findBestMatch(
  foldedText: string,
  terms: string[],
): { text: string; offset: number } {
  const matches = [terms.join(' '), ...terms]
    .sort((first, second) => second.length - first.length)
    .map((text) => ({ text, offset: foldedText.indexOf(text) }));
  return matches.find(({ offset }) => offset >= 0) ?? { text: '', offset: 0 };
}
