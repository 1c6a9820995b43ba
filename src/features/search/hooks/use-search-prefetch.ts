import { useEnrolledCourseContents } from '@/queries/course-content';
import { useDashboard } from '@/queries/dashboard';
import { useFilePrefetch, useSavedFileCleanup } from '@/queries/files';
import { saveFoldedText } from '../pdf-page-loader';
import { listPdfTextReferences } from '../pdf-text-references';

/** Keeps the text of each PDF saved while the student can open it, so that search works offline. */
export function useSearchPrefetch(): void {
  const dashboard = useDashboard().data;
  const references = listPdfTextReferences(useEnrolledCourseContents());
  useFilePrefetch(references, saveFoldedText);
  useSavedFileCleanup(dashboard && references.map(({ fileKey }) => fileKey));
}
