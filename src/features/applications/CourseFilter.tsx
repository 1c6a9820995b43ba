import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { ApplicationCounts } from '@/services/generated/api';

const ALL_COURSES = 'all';

interface CourseFilterProps {
  courses: ApplicationCounts['courses'];
  courseId: string | undefined;
  onChange(courseId: string | undefined): void;
}

export function CourseFilter({ courses, courseId, onChange }: CourseFilterProps): ReactElement {
  const { t } = useTranslation();
  const options = courses.map(({ id, title, intakeDate, applicationCount }) => {
    const hasOtherIntake = courses.some((course) => course.id !== id && course.title === title);
    const details = [hasOtherIntake && formatDate(intakeDate), String(applicationCount)];
    return { value: id, label: title, detail: joinDetails(details) };
  });

  return (
    <ChipGroup
      label={t('roster.applications.filterLabel')}
      options={[{ value: ALL_COURSES, label: t('roster.applications.allCourses') }, ...options]}
      value={courseId ?? ALL_COURSES}
      onChange={(value) => onChange(value === ALL_COURSES ? undefined : value)}
    />
  );
}
