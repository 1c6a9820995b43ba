import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseBanner } from '@/components/CourseBanner';
import { GradeGroup } from '@/components/grades/GradeGroup';
import { joinDetails } from '@/lib/join-details';
import type { CourseGrades } from '../group-grades';

export function CourseGradeSection({ enrollment, records }: CourseGrades): ReactElement {
  const { t } = useTranslation();
  const { course, status, progressPct } = enrollment;
  const caption = joinDetails([
    t('dashboard.allGrades.gradeCount', { count: records.length }),
    status === 'active'
      ? t('dashboard.allGrades.courseProgress', { percent: progressPct })
      : t(`common.enrollmentStatus.${status}`),
  ]);

  return (
    <GradeGroup records={records} header={<CourseBanner course={course} caption={caption} />} />
  );
}
