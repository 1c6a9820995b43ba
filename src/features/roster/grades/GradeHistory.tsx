import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useStudentReport } from '@/queries/enrollments/student-report';
import type { AcademicRecord } from '@/services/generated/api';
import { RevisionList } from './RevisionList';

export function GradeHistory({ record }: { record: AcademicRecord }): ReactElement {
  const { t } = useTranslation();
  const { data: report, error, refetch } = useStudentReport(record.enrollmentId);
  if (!report) {
    return error ? (
      <ErrorNotice error={error} onRetry={refetch} />
    ) : (
      <SkeletonGroup>
        <Skeleton className="h-4 w-2/5" />
      </SkeletonGroup>
    );
  }

  const revisions = report.gradeRevisions.filter(({ gradeId }) => gradeId === record.id);
  return (
    <>
      <Text variant="overline" color="muted-foreground" className="px-1">
        {t(revisions.length > 0 ? 'roster.history.title' : 'roster.history.empty')}
      </Text>
      {revisions.length > 0 && <RevisionList revisions={revisions} />}
    </>
  );
}
