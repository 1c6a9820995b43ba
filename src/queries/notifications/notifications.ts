import { useMemo } from 'react';
import { createQueryKey, type PagedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { Notification, NotificationPage } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { usePagedQuery, type PagedQuery } from '../core/use-paged-query';

export const NOTIFICATIONS_KEY: PagedKey<NotificationPage> = createQueryKey('notifications');

/** Many rows read this list, so mounting one does not refetch it: the bell and its screen do. */
export function useNotifications(): PagedQuery<Notification> & { unreadCount: number } {
  const { api } = useSession();
  const { firstPage, ...query } = usePagedQuery({
    queryKey: NOTIFICATIONS_KEY,
    fetchPage: (cursor) => readData(api.GET('/notifications', { params: { query: { cursor } } })),
    refetchOnMount: false,
  });
  return { ...query, unreadCount: firstPage?.unreadCount ?? 0 };
}

export function useUnreadNotifications(): Notification[] {
  const { data } = useNotifications();
  return useMemo(() => data?.filter(({ readAt }) => !readAt) ?? [], [data]);
}

/** The ids of the records that are new to the user. */
export function useUnreadSubjectIds(): Set<string> {
  const notifications = useUnreadNotifications();
  return useMemo(() => new Set(notifications.map(({ subjectId }) => subjectId)), [notifications]);
}
