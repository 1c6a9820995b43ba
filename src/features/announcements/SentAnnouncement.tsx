import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { SyncMark } from '@/components/sync/SyncMark';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/queries/core/use-mutation-queue';
import type { Announcement } from '@/services/generated/api';

interface SentAnnouncementProps {
  announcement: Announcement;
  onPress?(): void;
}

export function SentAnnouncement({ announcement, onPress }: SentAnnouncementProps): ReactElement {
  const { t } = useTranslation();
  const { id, isCourseWide, seenCount, recipientCount } = announcement;
  const isSynced = useSyncStatus(id) === 'synced';
  const label =
    recipientCount > 0
      ? t('announcements.seenBy', { seenCount, recipientCount })
      : t('announcements.noRecipients');

  return (
    <AnnouncementCard
      announcement={announcement}
      detail={t(isCourseWide ? 'announcements.toCourse' : 'announcements.toChosen')}
      onPress={onPress}
    >
      <SyncMark recordId={id} />
      {isSynced && (
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="muted-foreground" className="shrink font-semibold">
            {label}
          </Text>
          {recipientCount > 0 && (
            <ProgressBar
              key={id}
              percent={Math.floor((seenCount * 100) / recipientCount)}
              label={label}
              className="flex-1"
            />
          )}
        </View>
      )}
    </AnnouncementCard>
  );
}
