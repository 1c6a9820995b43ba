import { createQueryKey, type TypedKey } from '@/offline/cache/query-key';
import type { Invitation } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

export function getInvitationsKey(courseId: string): TypedKey<Invitation[]> {
  return createQueryKey('invitations', courseId);
}

/** The unanswered invitations of a course. */
export function useInvitations(id: string): SavedQuery<Invitation[]> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: getInvitationsKey(id),
    queryFn: () =>
      fetchAllPages((query) =>
        api.GET('/courses/{id}/invitations', { params: { path: { id }, query } }),
      ),
  });
}
