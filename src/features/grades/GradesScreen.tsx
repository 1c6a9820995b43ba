import type { StaticScreenProps } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { CourseGradeSection } from './components/CourseGradeSection';
import { GradeSummary } from './components/GradeSummary';
import { groupGradesByCourse } from './group-grades';

type GradesScreenProps = StaticScreenProps<{ firstCourseId: string } | undefined>;

export function GradesScreen({ route }: GradesScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useDashboard();

  return (
    <QueryScreen
      title={t('dashboard.grades')}
      subtitle={t('dashboard.allGrades.subtitle')}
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
    </QueryScreen>
  );
}
