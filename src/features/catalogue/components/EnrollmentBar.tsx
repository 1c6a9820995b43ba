import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsStudent } from '@/hooks/use-role';
import { useDashboard } from '@/queries/dashboard/dashboard';
import type { Course, DashboardEnrollment } from '@/services/generated/api';
import { ApplyAction } from './ApplyAction';
import { StatusRow } from './StatusRow';
import { WithdrawButton } from './WithdrawButton';

interface EnrollmentBarProps {
  course: Course;
  enrollment: DashboardEnrollment | undefined;
  hasAccess: boolean;
}

function EnrollmentAction({ course, enrollment, hasAccess }: EnrollmentBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStudent = useIsStudent();
  const isOnline = useIsOnline();
  const dashboard = useDashboard();

  if (hasAccess) {
    return (
      <StatusRow course={course} enrollmentStatus={enrollment?.status}>
        <Button
          label={t('catalogue.detail.openCourse')}
          onPress={() =>
            navigation.navigate('CourseOutline', { courseId: course.id }, { pop: true })
          }
        />
      </StatusRow>
    );
  }
  if (enrollment?.status === 'applied') {
    return (
      <StatusRow course={course} enrollmentStatus="applied">
        <WithdrawButton enrollment={enrollment} label={t('catalogue.withdrawal.label')} />
      </StatusRow>
    );
  }
  // Only the dashboard shows that a student has no enrollment. Offline, Apply is disabled.
  if (dashboard.error && (isOnline || !dashboard.data))
    return <ErrorNotice error={dashboard.error} onRetry={dashboard.refetch} />;
  if (isStudent && !dashboard.data) return <Skeleton className="h-[52px] rounded-full" />;
  return <ApplyAction course={course} enrollmentStatus={enrollment?.status} />;
}

export function EnrollmentBar(props: EnrollmentBarProps): ReactElement {
  return (
    <BottomBar>
      <EnrollmentAction {...props} />
    </BottomBar>
  );
}
