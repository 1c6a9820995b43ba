import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks/use-toast';
import { isSavedQuery } from '@/queries/core/background-fetching';
import { useMarkNotificationsRead } from '@/queries/notifications/read-state';
import type { DescribedNotification } from './notification-rows';
import type { NotificationSummary } from './notification-summary';

interface NotificationOpener {
  /** The summary whose `parts` the sheet lists. */
  listedSummary: NotificationSummary | null;
  openNotification(entry: DescribedNotification): void;
  openSummary(summary: NotificationSummary): void;
  closeList(): void;
}

export function useOpenNotification(): NotificationOpener {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const markRead = useMarkNotificationsRead();
  const [listedSummary, setListedSummary] = useState<NotificationSummary | null>(null);

  function openSummary(summary: NotificationSummary): void {
    const target = summary.parts?.length === 1 ? summary.parts[0] : summary;
    setListedSummary(target?.openSubject ? null : summary);
    target?.openSubject?.(navigation);
  }

  function openNotification({
    notification: { id, readAt, createdAt },
    summary,
  }: DescribedNotification): void {
    if (!readAt) markRead({ ids: [id] });
    if (summary.unavailableReason) {
      showToast({ message: t(`notifications.unavailable.${summary.unavailableReason}`) });
      return;
    }
    // A response from just before the change is still within its `staleTime`.
    void queryClient.invalidateQueries({
      predicate: (query) =>
        isSavedQuery(query) && query.state.dataUpdatedAt < Date.parse(createdAt),
      refetchType: 'none',
    });
    openSummary(summary);
  }

  return { listedSummary, openNotification, openSummary, closeList: () => setListedSummary(null) };
}
