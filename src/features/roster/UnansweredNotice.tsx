import { useNavigation } from '@react-navigation/native';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

interface UnansweredNoticeProps {
  courseId: string;
  invitationCount: number;
}

export function UnansweredNotice({
  courseId,
  invitationCount,
}: UnansweredNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (invitationCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={MailQuestionMark}
      message={t('people.invitations.unansweredCount', { count: invitationCount })}
      detail={t('people.invitations.showUnanswered')}
      onPress={() => navigation.navigate('CourseInvitations', { courseId })}
    />
  );
}
