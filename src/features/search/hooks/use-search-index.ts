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
  return { index, pdfTexts };
}
