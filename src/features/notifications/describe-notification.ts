import { t } from 'i18next';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { joinDetails } from '@/lib/join-details';
import type { Notification } from '@/services/generated/api';
import { describeDeadlineChanges, describeMaterialChanges } from './describe-course-changes';
import { describeAnnouncement, describeQuestion } from './describe-messages';
import type { NotificationSummary } from './notification-summary';

function getActorName({ actorName }: Notification): string {
  return actorName ?? t('notifications.unknownActor');
}

function describeDeletedSubject(
  icon: NotificationSummary['icon'],
  title: string,
): NotificationSummary {
  return { icon, tone: 'neutral', title, unavailableReason: 'deleted' };
}

function requireCourseAccess(
  { hasCourseAccess }: Notification,
  summary: NotificationSummary,
): NotificationSummary {
  return hasCourseAccess ? summary : { ...summary, tone: 'neutral', unavailableReason: 'noAccess' };
}

function describeApplication(notification: Notification): NotificationSummary {
  const { courseId, enrollment } = notification;
  const status = enrollment?.status ?? 'withdrawn';
  return {
    icon: UserPlus,
    tone: 'fashion',
    title: t('notifications.application.title', { name: getActorName(notification) }),
    detail: status === 'applied' ? undefined : t(`notifications.application.status.${status}`),
    openSubject: (navigation) =>
      status === 'applied'
        ? navigation.navigate(
            'Tabs',
            { screen: 'Console', params: { section: 'applications' } },
            { pop: true },
          )
        : navigation.navigate('CourseEditor', { courseId, section: 'students' }),
  };
}

function describeDecision(
  type: 'enrollment_approved' | 'enrollment_rejected' | 'enrollment_withdrawn',
  { courseId, hasCourseAccess }: Notification,
): NotificationSummary {
  return {
    icon: GraduationCap,
    tone: type === 'enrollment_approved' ? 'primary' : 'neutral',
    title: t(`notifications.enrollment.${type}`),
    openSubject: (navigation) =>
      navigation.navigate(hasCourseAccess ? 'CourseOutline' : 'CourseDetail', { courseId }),
  };
}

function describeGrade(
  type: 'grade_recorded' | 'grade_corrected' | 'remarks_changed',
  { academicRecord, courseId }: Notification,
): NotificationSummary {
  if (!academicRecord) return describeDeletedSubject(Award, t('notifications.grade.deleted'));
  const { label, grade, remarks } = academicRecord;
  return {
    icon: Award,
    tone: 'primary',
    title: t(`notifications.grade.${type}`, { label }),
    detail: joinDetails([t('notifications.grade.value', { grade }), remarks]),
    openSubject: (navigation) => navigation.navigate('Grades', { firstCourseId: courseId }),
  };
}

function describeSubmission(
  type: 'submission' | 'submission_reply' | 'feedback' | 'feedback_changed',
  notification: Notification,
  isStudent: boolean,
): NotificationSummary {
  const { submission, subjectId: submissionId } = notification;
  if (!submission) return describeDeletedSubject(Images, t('notifications.submission.deleted'));
  const { milestoneTitle: title, version, coverKey, grade, commentCount } = submission;
  const commentId = submission.replyId ?? undefined;
  const summary: NotificationSummary = {
    icon: MessageCircle,
    tone: 'interior',
    title: t(`notifications.submission.${type}`, { title, name: getActorName(notification) }),
    openSubject: (navigation) =>
      navigation.navigate(isStudent ? 'Feedback' : 'Review', { submissionId, commentId }),
  };
  if (type === 'submission_reply') return summary;

  const details =
    type === 'submission'
      ? [version > 1 && t('notifications.submission.version', { version })]
      : [
          grade && t('notifications.grade.value', { grade }),
          commentCount > 0 && t('submissions.commentCount', { count: commentCount }),
        ];
  return { ...summary, coverKey, detail: joinDetails(details) };
}

export function describeNotification(
  notification: Notification,
  isStudent: boolean,
): NotificationSummary {
  const { type, courseId } = notification;
  switch (type) {
    case 'announcement':
      return requireCourseAccess(notification, describeAnnouncement(notification));
    case 'question':
    case 'question_reply':
      return requireCourseAccess(notification, describeQuestion(notification, isStudent));
    case 'application':
      return describeApplication(notification);
    case 'content_changed':
      return requireCourseAccess(notification, describeMaterialChanges(notification));
    case 'deadlines_moved':
      return requireCourseAccess(notification, describeDeadlineChanges(notification));
    case 'enrollment_approved':
    case 'enrollment_rejected':
    case 'enrollment_withdrawn':
      return describeDecision(type, notification);
    case 'grade_recorded':
    case 'grade_corrected':
    case 'remarks_changed':
      return describeGrade(type, notification);
    case 'submission':
    case 'submission_reply':
    case 'feedback':
    case 'feedback_changed':
      return describeSubmission(type, notification, isStudent);
    // A newer server can send a type that this version of the app does not know.
    default:
      return {
        icon: Bell,
        tone: 'neutral',
        title: t('notifications.genericTitle'),
        openSubject: (navigation) => navigation.navigate('CourseOutline', { courseId }),
      };
  }
}
