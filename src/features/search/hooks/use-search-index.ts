import { useCallback, useState } from 'react';
import { useEnrolledCourseContents } from '@/queries/courses/course-content';
import { useNotes } from '@/queries/notes/notes';
import { useQuestions } from '@/queries/questions/questions';
import { useSession } from '@/session/session-context';
import { createCueLoader } from '../cue-loader';
import { createPdfPageLoader } from '../pdf-page-loader';
import {
  buildSearchIndex,
  type IndexedCue,
  type IndexedText,
  type SearchEntry,
} from '../search-index';
import { useContentsWithBodies } from './use-contents-with-bodies';
import { useFileTexts, type FileTexts } from './use-file-texts';
import { useTaskResult } from './use-task-result';

/** The index grows in steps that double, so that a large library shows its first matches early. */
const INITIAL_FILE_LIMIT = 16;

export interface SearchIndex {
  entries: SearchEntry[];
  /** False while the text of a lesson, PDF or video is loading. */
  isComplete: boolean;
}

export function useSearchIndex(): { index: SearchIndex | undefined; fileTexts: FileTexts } {
  const session = useSession();
  const contents = useEnrolledCourseContents();
  const courses = useContentsWithBodies(contents);
  const notes = useNotes().data;
  const questions = useQuestions().data;
  const fileTexts = useFileTexts(contents);
  const { savedFileKeys, isLoading } = fileTexts;
  const [loadPages] = useState(() => createPdfPageLoader(session));
  const [loadSavedCues] = useState(() => createCueLoader(session));
  const [fileLimit, setFileLimit] = useState(INITIAL_FILE_LIMIT);

  const index = useTaskResult(
    useCallback(
      async (signal) => {
        if (!courses) return undefined;
        const fileKeys = savedFileKeys.slice(0, fileLimit);
        async function loadPdfPages(fileKey: string): Promise<IndexedText[]> {
          return fileKeys.includes(fileKey) ? loadPages(fileKey) : [];
        }
        async function loadCues(fileKey: string): Promise<IndexedCue[]> {
          return fileKeys.includes(fileKey) ? loadSavedCues(fileKey) : [];
        }
        const sources = {
          contents: courses.contents,
          notes: notes ?? [],
          questions: questions ?? [],
          loadPdfPages,
          loadCues,
        };
        const entries = await buildSearchIndex(sources, signal);
        const hasMoreFiles = savedFileKeys.length > fileLimit;
        if (hasMoreFiles && !signal.aborted) setFileLimit(fileLimit * 2);
        return { entries, isComplete: courses.isComplete && !isLoading && !hasMoreFiles };
      },
      [courses, notes, questions, savedFileKeys, fileLimit, isLoading, loadPages, loadSavedCues],
    ),
  );
  return { index, fileTexts };
}
