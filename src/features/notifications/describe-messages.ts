import { t } from 'i18next';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { describeNoteAnchor } from '@/domain/note-anchor';
import { joinDetails } from '@/lib/join-details';
import type { Notification } from '@/services/generated/api';
import type { NotificationSummary } from './notification-summary';

// The server deletes these notifications together with their subjects.

export function describeAnnouncement({
  announcement,
  actorName,
  courseId,
  subjectId,
}: Notification): NotificationSummary {
  return {
    icon: Megaphone,
    tone: 'primary',
    title: actorName ?? t('comments.unnamedAuthor.staff'),
    detail: announcement && announcement.version > 1 ? t('announcements.correction') : undefined,
    message: announcement?.body,
    openSubject: (navigation) =>
      navigation.navigate('Announcement', { courseId, announcementId: subjectId }),
  };
}

export function describeQuestion(
  { type, question, actorName, subjectId }: Notification,
  isStudent: boolean,
): NotificationSummary {
  const name = actorName ?? t('comments.unnamedAuthor.student');
  const studentAction = type === 'question' ? 'asked' : 'replied';
  return {
    icon: MessageCircle,
    tone: 'interior',
    title: t(`questions.notification.${isStudent ? 'answered' : studentAction}`, { name }),
    detail: question
      ? joinDetails([
          question.materialTitle,
          describeNoteAnchor({ ...question, textFraction: null }),
        ])
      : undefined,
    openSubject: (navigation) => navigation.navigate('Question', { questionId: subjectId }),
  };
}
