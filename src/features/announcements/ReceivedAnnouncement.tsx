import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';
import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { markAnnouncementSeen } from '@/queries/announcements/announcements.mutations';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useMarkSubjectRead } from '@/queries/notifications/read-state';
import type { Announcement } from '@/services/generated/api';

/** Shows a student the whole text, and records that they have seen it. */
export function ReceivedAnnouncement({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation();
  const { id, version, seenCount, isCourseWide } = announcement;
  const enqueueMutation = useEnqueueMutation();
  const isFocused = useIsFocused();
  const [wasUnread] = useState(seenCount === 0);
  useMarkSubjectRead(id);

  // A refusal resets `seenCount`, which must not send the request again.
  const markSeen = useEffectEvent(() => {
    if (seenCount === 0) void enqueueMutation(markAnnouncementSeen, { id, version });
  });
  useEffect(() => {
    if (isFocused) markSeen();
  }, [id, version, isFocused]);

  return (
    <AnnouncementCard
      announcement={announcement}
      detail={isCourseWide ? undefined : t('announcements.toReader')}
      isUnread={wasUnread}
    />
  );
}
