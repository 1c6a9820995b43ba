import { useEffect, type ReactElement } from 'react';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { usePreference } from '@/hooks/use-preference';
import { getErrorCode } from '@/lib/app-error';
import { createFailureLogger } from '@/lib/logger';
import { useCourseDetail, useEnrollment } from '@/queries/courses/courses';
import { intendedCoursePreference } from '@/stores/intended-course';
import { findApplicationRefusal } from '@server/features/enrollments/enrollments.rules';
import { ApplicationCard } from './ApplicationCard';

interface CourseOfferProps {
  courseId: string;
  saveCourseId(courseId: null): Promise<void>;
}

function CourseOffer({ courseId, saveCourseId }: CourseOfferProps): ReactElement | null {
  const { data: course, error, refetch } = useCourseDetail(courseId);
  const published = getErrorCode(error) !== 'not_found';
  const refusal = findApplicationRefusal({ published }, useEnrollment(courseId)?.status);

  useEffect(() => {
    if (refusal) saveCourseId(null).catch(createFailureLogger('clear the intended course'));
  }, [refusal, saveCourseId]);

  if (refusal) return null;
  if (course) return <ApplicationCard course={course} onDismiss={() => saveCourseId(null)} />;
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <SkeletonGroup>
      <Skeleton className="h-72 rounded-card" />
    </SkeletonGroup>
  );
}

/** Offers the course that the student chose as a visitor, for as long as they can apply to it. */
export function IntendedCourse(): ReactElement | null {
  const [courseId, saveCourseId] = usePreference(intendedCoursePreference);
  return courseId ? <CourseOffer courseId={courseId} saveCourseId={saveCourseId} /> : null;
}
