import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadAnnouncement } from '@/components/announcements/UnreadAnnouncement';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { useNotifications } from '@/queries/notifications/notifications';
import { useOwnSubmissions } from '@/queries/submissions/submissions';
import { ContinueCard } from './components/ContinueCard';
import { DashboardHeader } from './components/DashboardHeader';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { EnrollmentList } from './components/EnrollmentList';
import { IntendedCourse } from './components/IntendedCourse';
import { NextMilestoneCard } from './components/NextMilestoneCard';
import { RecentGrades } from './components/RecentGrades';
import { RecentSubmissions } from './components/RecentSubmissions';
import { WithdrawalNotice } from './components/WithdrawalNotice';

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
          {(dashboard) => (
            <>
              {dashboard.enrollments.map((enrollment) => (
                <WithdrawalNotice key={enrollment.id} enrollment={enrollment} />
              ))}
              <IntendedCourse />
              <ContinueCard dashboard={dashboard} />
              <UnreadAnnouncement />
              <NextMilestoneCard dashboard={dashboard} />
              <RecentSubmissions dashboard={dashboard} />
              <EnrollmentList dashboard={dashboard} />
              <RecentGrades dashboard={dashboard} />
            </>
          )}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
