import { useEnrolledCourseContents } from '@/queries/course-content';
import { useFilePrefetch } from '@/queries/files';
import { listPdfTextReferences } from '../pdf-text-references';

/** Saves the text of every PDF, so that search works offline. Only the Search screen reads it. */
export function useSearchPrefetch(): void {
  useFilePrefetch(listPdfTextReferences(useEnrolledCourseContents()));
}
