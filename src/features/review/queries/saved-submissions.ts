import { SUBMISSIONS_KEY } from '@/queries/submissions/submissions';
import type { Submission } from '@/services/generated/api';
import type { Session } from '@/session/session';

export async function listSavedSubmissions({ cache }: Session): Promise<Submission[]> {
  await cache.restoreQueries(SUBMISSIONS_KEY);
  return cache.queryClient
    .getQueriesData<Submission[]>({ queryKey: SUBMISSIONS_KEY })
    .flatMap(([, submissions]) => submissions ?? []);
}
