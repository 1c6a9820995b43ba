import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUnreadNotifications } from '@/queries/notifications/notifications';
import { AnnouncementCard } from './AnnouncementCard';

/** The student's latest unread announcement, if there is one. */
export function UnreadAnnouncement(): ReactElement | null {
  const navigation = useNavigation();
  const latest = useUnreadNotifications().find(
    ({ announcement, hasCourseAccess }) => announcement && hasCourseAccess,
  );
  if (!latest?.announcement) return null;

  const { announcement, actorName, createdAt, courseId, subjectId } = latest;
  return (
    <AnnouncementCard
      announcement={{ ...announcement, authorName: actorName, createdAt }}
      detail={latest.courseTitle}
      isUnread
      onPress={() => navigation.navigate('Announcement', { courseId, announcementId: subjectId })}
    />
  );
}
