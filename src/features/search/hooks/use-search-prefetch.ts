import { useEnrolledCourseContents } from '@/queries/courses/course-content';
import { useFilePrefetch } from '@/queries/files/files';
import { saveFoldedText } from '../pdf-page-loader';
import { listPdfTextReferences } from '../pdf-text-references';

/** Saves the text of each PDF that the student can open, so that search works offline. */
export function useSearchPrefetch(): void {
  const references = listPdfTextReferences(useEnrolledCourseContents());
  useFilePrefetch(references, saveFoldedText);
}
