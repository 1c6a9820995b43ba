import { splitSearchTerms } from './search.rules.ts';

/** Patterns for `search_text like all(…)`, in which `%`, `_` and `\` match only themselves. */
export function buildSearchPatterns(query: string): string[] {
  return splitSearchTerms(query).map((term) => `%${term.replace(/[%_\\]/g, '\\$&')}%`);
}
