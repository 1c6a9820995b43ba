import { useCallback, useState } from 'react';
import { useSession } from '@/providers/session-context';
import { useEnrolledCourseContents } from '@/queries/course-content';
import { useNotes } from '@/queries/notes';
import { createPdfPageLoader } from '../pdf-page-loader';
import { buildSearchIndex, type IndexedText, type SearchEntry } from '../search-index';
import { usePdfTexts, type PdfTexts } from './use-pdf-texts';
import { useTaskResult } from './use-task-result';

export interface SearchIndex {
  entries: SearchEntry[];
  /** False while the text of a PDF is loading. */
  isComplete: boolean;
}

export function useSearchIndex(): { index: SearchIndex | undefined; pdfTexts: PdfTexts } {
  const session = useSession();
  const contents = useEnrolledCourseContents();
  const notes = useNotes().data;
  const pdfTexts = usePdfTexts(contents);
  const { savedFileKeys, isLoading } = pdfTexts;
  const [loadPages] = useState(() => createPdfPageLoader(session));

  const index = useTaskResult(
    useCallback(
      async (signal) => {
        async function loadPdfPages(fileKey: string): Promise<IndexedText[]> {
          return savedFileKeys.includes(fileKey) ? loadPages(fileKey) : [];
        }
        const sources = { contents, notes: notes ?? [], loadPdfPages };
        return { entries: await buildSearchIndex(sources, signal), isComplete: !isLoading };
      },
      [contents, notes, savedFileKeys, isLoading, loadPages],
    ),
  );
  return { index, pdfTexts };
}
