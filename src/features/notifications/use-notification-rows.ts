import { useEffect } from 'react';
import { useIsStudent } from '@/hooks/use-role';
import { useToday } from '@/hooks/use-today';
import { createFailureLogger } from '@/lib/logger';
import { createCacheUpdate } from '@/offline/cache/cache-update';
import type { PagedQuery } from '@/queries/core/use-paged-query';
import { NOTIFICATIONS_KEY, useNotifications } from '@/queries/notifications/notifications';
import { useSession } from '@/session/session-context';
import { buildNotificationRows, type NotificationRowData } from './notification-rows';

/** A refresh requests every loaded page, so only the first one is kept after the screen closes. */
const KEEP_FIRST_PAGE = createCacheUpdate(NOTIFICATIONS_KEY, ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
}));

export function useNotificationRows(): PagedQuery<NotificationRowData> & { unreadCount: number } {
  const { cache } = useSession();
  const isStudent = useIsStudent();
  const { data, ...query } = useNotifications();
  const { refetch } = query;
  // The periods depend on the date.
  useToday();

  useEffect(() => {
    void refetch();
    return () => {
      cache.commitUpdates([KEEP_FIRST_PAGE]).catch(createFailureLogger('discard later pages'));
    };
  }, [cache, refetch]);

  return { ...query, data: data && buildNotificationRows(data, isStudent) };
}
