import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStableValue } from '@/hooks/use-stable-value';
import type { MarkNotificationsReadRequest } from '@/services/generated/api';
import { useEnqueueMutation } from '../core/use-mutation-queue';
import { useUnreadNotifications } from './notifications';
import { markNotificationsRead } from './notifications.mutations';

export function useMarkNotificationsRead(): (request: MarkNotificationsReadRequest) => void {
  const enqueueMutation = useEnqueueMutation();
  return useCallback(
    (request) =>
      void enqueueMutation(markNotificationsRead, { ...request, readAt: new Date().toISOString() }),
    [enqueueMutation],
  );
}

/** The read state of the notifications about the records with `subjectIds`. */
export function useReadState(...subjectIds: string[]): { isUnread: boolean; markRead(): void } {
  const markNotifications = useMarkNotificationsRead();
  const ids = useStableValue(
    useUnreadNotifications()
      .filter(({ subjectId }) => subjectIds.includes(subjectId))
      .map(({ id }) => id),
  );
  const markRead = useCallback(() => {
    if (ids.length > 0) markNotifications({ ids });
  }, [ids, markNotifications]);
  return { isUnread: ids.length > 0, markRead };
}

/** For a component that shows these records: marks their notifications as read while it has focus. */
export function useMarkSubjectRead(...subjectIds: string[]): void {
  const isFocused = useIsFocused();
  const { markRead } = useReadState(...subjectIds);
  useEffect(() => {
    if (isFocused) markRead();
  }, [isFocused, markRead]);
}
