import type { FileReference } from '@/offline/files/saved-files';
import { getRecoveryDelayMs } from '@/queries/core/background-fetching';
import { useSavedQuery } from '@/queries/core/use-saved-query';
import { useEnrolledCourseContents } from '@/queries/courses/course-content';
import { useFilePrefetch } from '@/queries/files/files';
import { getOwnSubmissionsOptions } from '@/queries/submissions/submissions';
import { useSession } from '@/session/session-context';

function listReferences(
  files: { fileKey: string }[],
  variant: FileReference['variant'],
): FileReference[] {
  return files.map(({ fileKey }) => ({ fileKey, variant }));
}

/** Saves the images of milestone instructions, the student's submissions, and returned work in full. */
export function useSubmissionPrefetch(): void {
  const options = getOwnSubmissionsOptions(useSession());
  const submissions = useSavedQuery({ ...options, refetchInterval: getRecoveryDelayMs }).data ?? [];
  const milestones = useEnrolledCourseContents().flatMap((content) => content.milestones);
  const instructionImages = milestones.flatMap(({ images }) => images);
  const submittedItems = submissions.flatMap(({ items }) => items);
  const returnedItems = submissions.flatMap(({ items, returnedAt }) => (returnedAt ? items : []));
  useFilePrefetch([
    ...listReferences(submittedItems, 'thumbnail'),
    ...listReferences([...instructionImages, ...returnedItems], 'original'),
  ]);
}
