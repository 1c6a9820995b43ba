import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverScrollView } from '@/components/layout/CoverScrollView';
import { QueryState } from '@/components/layout/QueryState';
import { Screen } from '@/components/layout/Screen';
import { SignInButton } from '@/components/SignInButton';
import { TutorSummary } from '@/components/TutorSummary';
import { getErrorCode } from '@/lib/app-error';
import { useCachedCourse, useCourseDetail, useEnrollment } from '@/queries/courses/courses';
import { useSession } from '@/session/session-context';
import { hasCourseAccess } from '@server/features/enrollments/enrollments.rules';
import { CourseHeading, CourseSummary, CourseSummarySkeleton } from './components/CourseSummary';
import { CourseUnavailable } from './components/CourseUnavailable';
import { Curriculum } from './components/Curriculum';
import { EnrollmentBar } from './components/EnrollmentBar';
import { EnrollmentNotice } from './components/EnrollmentNotice';
import { ShareCourseButton } from './components/ShareCourseButton';
import { WithdrawButton } from './components/WithdrawButton';
import { useEnrollmentRefresh } from './hooks/use-enrollment-refresh';

export function CourseDetailScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const { account } = useSession();
  const detail = useEnrollmentRefresh(useCourseDetail(courseId));
  const cachedCourse = useCachedCourse(courseId);
  const enrollment = useEnrollment(courseId);

  // A truncated link gives an id that is not a UUID, which the server refuses as invalid input.
  if (['not_found', 'invalid_input'].includes(getErrorCode(detail.error)))
    return <CourseUnavailable enrollment={enrollment} />;

  const course = detail.data ?? cachedCourse;
  const hasAccess = account?.role === 'staff' || hasCourseAccess(enrollment?.status);
  return (
    <Screen isEdgeToEdge>
      <CoverScrollView
        course={course}
        actions={
          <>
            {!account && <SignInButton />}
            {course?.published && <ShareCourseButton course={course} />}
          </>
        }
        heading={course && <CourseHeading course={course} />}
        onRefresh={detail.refetch}
      >
        <QueryState
          query={{ ...detail, data: course }}
          skeleton={<CourseSummarySkeleton />}
          errorTitle={t('catalogue.detail.errorTitle')}
        >
          {(loadedCourse) => (
            <>
              <CourseSummary course={loadedCourse} />
              {enrollment && <EnrollmentNotice enrollment={enrollment} />}
              <TutorSummary tutors={detail.data?.tutors ?? []} />
              <Curriculum detail={detail} isLocked={!hasAccess} />
              {enrollment?.status === 'active' && (
                <WithdrawButton
                  enrollment={enrollment}
                  label={t('catalogue.withdrawal.active.label')}
                />
              )}
            </>
          )}
        </QueryState>
      </CoverScrollView>
      {course && <EnrollmentBar course={course} enrollment={enrollment} hasAccess={hasAccess} />}
    </Screen>
  );
}
