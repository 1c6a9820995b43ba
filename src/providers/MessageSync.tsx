import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getReceivedAnnouncementsOptions } from '@/queries/announcements/announcements';
import { getRecoveryDelayMs } from '@/queries/core/background-fetching';
import type { SavedQueryOptions } from '@/queries/core/use-saved-query';
import { useNotifications } from '@/queries/notifications/notifications';
import { getQuestionsOptions } from '@/queries/questions/questions';
import { useSession } from '@/session/session-context';

/** Saves a list, and refetches it when the id of its latest notification changes. */
function useListPrefetch<Data>(options: SavedQueryOptions<Data>, notificationId?: string): void {
  const queryClient = useQueryClient();
  const { queryKey } = options;
  useQuery({ ...options, refetchInterval: getRecoveryDelayMs, notifyOnChangeProps: [] });
  useEffect(() => {
    if (notificationId) void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [queryClient, queryKey, notificationId]);
}

/** Saves the user's announcements and questions, so that they open offline. */
export function MessageSync(): null {
  const session = useSession();
  const notifications = useNotifications().data ?? [];
  useListPrefetch(
    getReceivedAnnouncementsOptions(session),
    notifications.find(({ announcement }) => announcement)?.id,
  );
  useListPrefetch(getQuestionsOptions(session), notifications.find(({ question }) => question)?.id);
  return null;
}
