import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeGroup } from '@/components/grades/GradeGroup';
import { EmptyState } from '@/components/layout/EmptyState';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useDashboard } from '@/queries/dashboard/dashboard';

export function GradeList({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useDashboard();
  if (!data) {
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows rowCount={2} />;
  }

  const records = data.grades.filter((record) => record.courseId === courseId);
  if (records.length === 0) {
    return (
      <EmptyState
        icon={GraduationCap}
        title={t('learning.noGradesTitle')}
        description={t('learning.noGradesDescription')}
      />
    );
  }
  return <GradeGroup records={records} />;
}
