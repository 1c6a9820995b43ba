import { removeInvisibleCharacters } from '../../http/validation.rules.ts';

export const SEARCH_QUERY_LIMITS = { max: 200 } as const;

/** Letters that Unicode decomposition does not reduce to Latin base letters. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/** Removes differences of case, accents, ligatures, quotation marks and invisible characters. */
export function normalizeSearchText(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/[‘’ʼ´`]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** True when `text` contains every term of `query`, in any order. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return splitSearchTerms(query).every((term) => normalizedText.includes(term));
}
