import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseCard } from '@/components/CourseCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePreference } from '@/hooks/use-preference';
import { getToday } from '@/lib/dates';
import { useCatalogue } from '@/queries/courses/catalogue';
import type { Dashboard } from '@/services/generated/api';
import { intendedCoursePreference } from '@/stores/intended-course';
import { getCourseStatus, type CourseStatus } from '@server/features/courses/courses.rules';
import { findEnrollment } from '../dashboard-selectors';

const SUGGESTION_COUNT = 3;
const STATUS_ORDER: CourseStatus[] = ['open', 'started', 'full'];

/** Courses for the student's programme interest. The Courses tab reports a failure to load them. */
export function SuggestedCourses({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const [intendedCourseId] = usePreference(intendedCoursePreference);
  const interest = dashboard.profile.programmeInterest ?? 'both';
  const catalogue = useCatalogue({ discipline: interest === 'both' ? undefined : interest });
  useFocusEffect(catalogue.refetchIfStale);

  const today = getToday();
  const candidates = (catalogue.data ?? []).filter(
    ({ id }) => id !== intendedCourseId && !findEnrollment(dashboard, id),
  );
  const courses = STATUS_ORDER.flatMap((status) =>
    candidates.filter((course) => getCourseStatus(course, today) === status),
  );
  if (courses.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('dashboard.suggestions')} />
      {courses.slice(0, SUGGESTION_COUNT).map((course) => (
        <CourseCard key={course.id} course={course} />
      ))}
    </>
  );
}
