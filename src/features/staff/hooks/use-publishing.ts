import { useAsyncAction, type AsyncAction } from '@/hooks/use-async-action';
import { waitForMutations } from '@/offline/mutations/wait-for-mutations';
import { useSession } from '@/providers/session-context';
import { CATALOGUE_KEY } from '@/queries/catalogue';
import { createCourseUpdates } from '@/queries/course-updates';
import { getCourseDetailKey } from '@/queries/courses';

/** Publishing waits for the course's queued edits, so that students never see it half-built. */
export function usePublishing(id: string): AsyncAction<[published: boolean]> {
  const session = useSession();
  const { api, cache } = session;

  return useAsyncAction(async (published: boolean) => {
    if (published) await waitForMutations(session, [id]);
    await api.PATCH('/courses/{id}', { params: { path: { id } }, body: { published } });
    await cache.commitUpdates(createCourseUpdates(id, { published }));
    for (const queryKey of [CATALOGUE_KEY, getCourseDetailKey(id)]) {
      void cache.queryClient.invalidateQueries({ queryKey });
    }
  });
}
