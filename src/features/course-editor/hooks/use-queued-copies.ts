import type { QueuedMutation } from '@/offline/mutations/mutation';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';
import { duplicateCourse } from '../queries/courses.mutations';

/** The unsent duplications. `recordId` names the copy, and `referencedIds` its source's subtree. */
export function useQueuedCopies(): QueuedMutation[] {
  return useUnsentEdits().filter(({ type }) => type === duplicateCourse.type);
}
