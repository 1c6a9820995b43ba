import { useCallback, useState } from 'react';
import { useEnrolledCourseContents } from '@/queries/courses/course-content';
import { useNotes } from '@/queries/notes/notes';
import { useQuestions } from '@/queries/questions/questions';
import { useSession } from '@/session/session-context';
import { createPdfPageLoader } from '../pdf-page-loader';
import { buildSearchIndex, type IndexedText, type SearchEntry } from '../search-index';
import { useContentsWithBodies } from './use-contents-with-bodies';
import { usePdfTexts, type PdfTexts } from './use-pdf-texts';
import { useTaskResult } from './use-task-result';

/** The index grows in steps that double, so that a large library shows its first matches early. */
const INITIAL_PDF_LIMIT = 16;

export interface SearchIndex {
  entries: SearchEntry[];
  /** False while the text of a lesson or PDF is loading. */
  isComplete: boolean;
}

export function useSearchIndex(): { index: SearchIndex | undefined; pdfTexts: PdfTexts } {
  const session = useSession();
  const contents = useEnrolledCourseContents();
  const courses = useContentsWithBodies(contents);
  const notes = useNotes().data;
  const questions = useQuestions().data;
  const pdfTexts = usePdfTexts(contents);
  const { savedFileKeys, isLoading } = pdfTexts;
  const [loadPages] = useState(() => createPdfPageLoader(session));
  const [pdfLimit, setPdfLimit] = useState(INITIAL_PDF_LIMIT);

  const index = useTaskResult(
    useCallback(
      async (signal) => {
        if (!courses) return undefined;
        const fileKeys = savedFileKeys.slice(0, pdfLimit);
        async function loadPdfPages(fileKey: string): Promise<IndexedText[]> {
          return fileKeys.includes(fileKey) ? loadPages(fileKey) : [];
        }
        const sources = {
          contents: courses.contents,
          notes: notes ?? [],
          questions: questions ?? [],
          loadPdfPages,
        };
        const entries = await buildSearchIndex(sources, signal);
        const hasMorePdfs = savedFileKeys.length > pdfLimit;
        if (hasMorePdfs && !signal.aborted) setPdfLimit(pdfLimit * 2);
        return { entries, isComplete: courses.isComplete && !isLoading && !hasMorePdfs };
      },
      [courses, notes, questions, savedFileKeys, pdfLimit, isLoading, loadPages],
    ),
  );
  return { index, pdfTexts };
}
