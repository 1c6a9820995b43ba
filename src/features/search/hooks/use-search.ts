import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { useSession } from '@/providers/session-context';
import { useEnrolledCourseContents } from '@/queries/course-content';
import { useNotes } from '@/queries/notes';
import { createPdfPageLoader } from '../pdf-page-loader';
import {
  buildSearchIndex,
  searchEntries,
  type IndexedText,
  type SearchEntry,
} from '../search-index';
import { parseTerms } from '../text-matching';
import { usePdfTexts, type PdfTexts } from './use-pdf-texts';

export interface SearchResults {
  terms: string[];
  entries: SearchEntry[];
}

/** The last result of `runTask`, which restarts when it changes and runs only on the open screen. */
function useTaskResult<Result>(
  runTask: (signal: AbortSignal) => Promise<Result>,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      void runTask(controller.signal).then((nextResult) => {
        if (!controller.signal.aborted) startTransition(() => setResult(nextResult));
      });
      return () => controller.abort();
    }, [runTask]),
  );
  return result;
}

/** `results` is undefined while `query` has no term, and until a match or every PDF is indexed. */
export function useSearch(query: string): {
  results: SearchResults | undefined;
  pdfTexts: PdfTexts;
} {
  const { fileSystem } = useSession().device;
  const contents = useEnrolledCourseContents();
  const notes = useNotes().data;
  const pdfTexts = usePdfTexts(contents);
  const { pathsByFileKey, isLoading } = pdfTexts;
  const [loadPages] = useState(() => createPdfPageLoader(fileSystem));

  const index = useTaskResult(
    useCallback(
      async (signal) => {
        async function loadPdfPages(fileKey: string): Promise<IndexedText[]> {
          const path = pathsByFileKey[fileKey];
          return path ? loadPages(path) : [];
        }
        const sources = { contents, notes: notes ?? [], loadPdfPages };
        return { entries: await buildSearchIndex(sources, signal), isComplete: !isLoading };
      },
      [contents, notes, pathsByFileKey, isLoading, loadPages],
    ),
  );
  const results = useTaskResult(
    useCallback(
      async (signal) => {
        const terms = parseTerms(query);
        if (!index || terms.length === 0) return undefined;
        const entries = await searchEntries(index.entries, terms, signal);
        return entries.length > 0 || index.isComplete ? { terms, entries } : undefined;
      },
      [index, query],
    ),
  );
  return { results, pdfTexts };
}
