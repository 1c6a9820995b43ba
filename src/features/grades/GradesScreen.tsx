import type { StaticScreenProps } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useDashboard } from '@/queries/dashboard';
import { CourseGradeSection } from './components/CourseGradeSection';
import { GradeSummary } from './components/GradeSummary';
import { groupGradesByCourse } from './group-grades';

type GradesScreenProps = StaticScreenProps<{ firstCourseId: string } | undefined>;

export function GradesScreen({ route }: GradesScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useDashboard();

  return (
    <Screen>
      <ScreenHeader title={t('dashboard.grades')} subtitle={t('dashboard.allGrades.subtitle')} />
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryState
          query={query}
          skeleton={<SkeletonRows rowCount={4} />}
          errorTitle={t('dashboard.allGrades.errorTitle')}
        >
          {(dashboard) =>
            dashboard.grades.length === 0 ? (
              <EmptyState
                icon={GraduationCap}
                title={t('learning.noGradesTitle')}
                description={t('learning.noGradesDescription')}
              />
            ) : (
              <>
                <GradeSummary records={dashboard.grades} />
                {groupGradesByCourse(dashboard, route.params?.firstCourseId).map((group) => (
                  <CourseGradeSection key={group.enrollment.id} {...group} />
                ))}
              </>
            )
          }
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
