import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadAnnouncement } from '@/components/announcements/UnreadAnnouncement';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { useNotifications } from '@/queries/notifications/notifications';
import { useOwnSubmissions } from '@/queries/submissions/submissions';
import type { Dashboard } from '@/services/generated/api';
import { ContinueCard } from './components/ContinueCard';
import { DashboardEmptyState } from './components/DashboardEmptyState';
import { DashboardHeader } from './components/DashboardHeader';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { EnrollmentSection } from './components/EnrollmentSection';
import { IntendedCourse } from './components/IntendedCourse';
import { NextMilestoneCard } from './components/NextMilestoneCard';
import { RecentGrades } from './components/RecentGrades';
import { RecentSubmissions } from './components/RecentSubmissions';
import { WithdrawalNotice } from './components/WithdrawalNotice';
import { groupEnrollments } from './dashboard-selectors';

function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { mainEnrollments, otherEnrollments } = groupEnrollments(dashboard);
  return (
    <>
      <ContinueCard dashboard={dashboard} />
      {dashboard.enrollments.map((enrollment) => (
        <WithdrawalNotice key={enrollment.id} enrollment={enrollment} />
      ))}
      <IntendedCourse />
      <UnreadAnnouncement />
      {mainEnrollments.length === 0 && <DashboardEmptyState dashboard={dashboard} />}
      <EnrollmentSection title={t('dashboard.myCourses')} enrollments={mainEnrollments} />
      <NextMilestoneCard dashboard={dashboard} />
      <RecentSubmissions dashboard={dashboard} />
      <RecentGrades dashboard={dashboard} />
      <EnrollmentSection title={t('dashboard.otherCourses')} enrollments={otherEnrollments} />
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDashboard();
  const notificationsQuery = useNotifications();
  const submissionsQuery = useOwnSubmissions();

  return (
    <Screen>
      <DashboardHeader profile={query.data?.profile} />
      <ScreenScrollView
        onRefresh={() =>
          Promise.all([query.refetch(), notificationsQuery.refetch(), submissionsQuery.refetch()])
        }
      >
        <QueryState
          query={query}
          skeleton={<DashboardSkeleton />}
          errorTitle={t('dashboard.errorTitle')}
        >
          {(dashboard) => <DashboardContent dashboard={dashboard} />}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
