import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import { CATALOGUE_KEY } from '@/queries/courses/catalogue';
import { getCourseDetailKey } from '@/queries/courses/courses';
import { sendCourseEdits } from '@/queries/courses/send-course-edits';
import { useSession } from '@/session/session-context';
import { createCourseUpdates } from '../queries/course-updates';

export interface Publishing extends AsyncAction<[published: boolean]> {
  /** Whether a failed edit of the course stopped the last attempt and is still queued. */
  isBlocked: boolean;
}

/** Publishing waits for the course's queued edits, so that students never see it half-built. */
export function usePublishing(id: string): Publishing {
  const session = useSession();
  const { api, cache } = session;
  const hasFailedEdit = useSyncStatus(id) === 'failed';
  const [wasBlocked, setWasBlocked] = useState(false);

  const action = useAsyncAction(async (published: boolean) => {
    const isBlocked = published && !(await sendCourseEdits(session, id));
    setWasBlocked(isBlocked);
    if (isBlocked) return;

    await api.PATCH('/courses/{id}', { params: { path: { id } }, body: { published } });
    await cache.commitUpdates(createCourseUpdates(id, { published }));
    for (const queryKey of [CATALOGUE_KEY, getCourseDetailKey(id)]) {
      void cache.queryClient.invalidateQueries({ queryKey });
    }
  });

  return { ...action, isBlocked: wasBlocked && hasFailedEdit };
}
