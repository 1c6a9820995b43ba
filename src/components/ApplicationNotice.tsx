import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/lib/dates';
import type { Course } from '@/services/generated/api';
import { calculateEndDate, hasCourseEnded } from '@server/features/courses/courses.rules';
import { ErrorNotice } from './layout/ErrorNotice';
import { Notice } from './ui/Notice';

interface ApplicationNoticeProps {
  course: Course;
  application: AsyncAction<[]>;
}

/** Rendered above an Apply button: the offline state, the last error, or an ended or full course. */
export function ApplicationNotice({
  course,
  application,
}: ApplicationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();

  if (!isOnline) {
    return <Notice tone="warning" icon={CloudOff} message={t('catalogue.application.offline')} />;
  }
  if (application.error) return <ErrorNotice error={application.error} onRetry={application.run} />;
  if (hasCourseEnded(course, today)) {
    const message = t('catalogue.application.ended', {
      date: formatDate(calculateEndDate(course)),
    });
    return <Notice tone="warning" icon={CalendarX} message={message} />;
  }
  if (course.seatsLeft > 0) return null;
  return <Notice tone="warning" icon={Users} message={t('catalogue.application.full')} />;
}
