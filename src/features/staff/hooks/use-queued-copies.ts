import type { QueuedMutation } from '@/offline/mutations/mutation';
import { duplicateCourse } from '@/queries/courses.mutations';
import { useUnsentEdits } from '@/queries/use-mutation-queue';

/** The unsent duplications. `recordId` names the copy, and `referencedIds` holds its source. */
export function useQueuedCopies(): QueuedMutation[] {
  return useUnsentEdits().filter(({ type }) => type === duplicateCourse.type);
}
