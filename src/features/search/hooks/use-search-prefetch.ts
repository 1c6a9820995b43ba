import { useEnrolledCourseContents } from '@/queries/courses/course-content';
import { useFilePrefetch } from '@/queries/files/files';
import { saveFoldedText } from '../pdf-page-loader';
import { listTextReferences } from '../text-references';

/** Saves the text of each PDF and video that the student can open, so that search works offline. */
export function useSearchPrefetch(): void {
  const contents = useEnrolledCourseContents();
  useFilePrefetch(listTextReferences(contents, 'pdf'), saveFoldedText);
  useFilePrefetch(listTextReferences(contents, 'video'));
}
