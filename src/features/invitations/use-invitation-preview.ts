import { createQueryKey } from '@/offline/cache/query-key';
import { useSavedQuery, type SavedQuery } from '@/queries/core/use-saved-query';
import { createApiClient, readData } from '@/services/api-client';
import type { InvitationPreview } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

export interface InvitationFormProps {
  token: string;
  invitation: InvitationPreview;
}

export function useInvitationPreview(token: string): SavedQuery<InvitationPreview> {
  const session = useSession();
  return useSavedQuery({
    queryKey: createQueryKey<InvitationPreview>('invitation-link', token),
    queryFn: () =>
      readData(createApiClient(session).POST('/invitations/check', { body: { token } })),
    // A check after an acceptance whose response was lost would report the link as used.
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}
