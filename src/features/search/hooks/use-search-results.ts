import { useCallback } from 'react';
import { searchEntries, type SearchEntry } from '../search-index';
import { parseTerms } from '../text-matching';
import type { SearchIndex } from './use-search-index';
import { useTaskResult } from './use-task-result';

export interface SearchResults {
  query: string;
  terms: string[];
  entries: SearchEntry[];
  isComplete: boolean;
}

/** Undefined while `query` has no term, and until a match or every PDF is indexed. */
export function useSearchResults(
  index: SearchIndex | undefined,
  query: string,
): SearchResults | undefined {
  return useTaskResult(
    useCallback(
      async (signal) => {
        const terms = parseTerms(query);
        if (!index || terms.length === 0) return undefined;
        const entries = await searchEntries(index.entries, terms, signal);
        const { isComplete } = index;
        return entries.length > 0 || isComplete ? { query, terms, entries, isComplete } : undefined;
      },
      [index, query],
    ),
  );
}
