import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EnrollmentBadge } from '@/components/EnrollmentBadge';
import { Text } from '@/components/ui/Text';
import { getToday } from '@/lib/dates';
import type { Course, EnrollmentStatus } from '@/services/generated/api';
import { useIsLargeText } from '@/theme/font-scaling';
import { getCourseStatus } from '@server/features/courses/courses.rules';

const COURSE_STATUS_COLORS = {
  open: 'primary',
  started: 'warning',
  full: 'danger',
  ended: 'muted-foreground',
  closed: 'muted-foreground',
} as const;

export interface StatusRowProps {
  course: Course;
  enrollmentStatus: EnrollmentStatus | undefined;
}

/** The student's own status, or else the course's, beside the action in `children`. */
export function StatusRow({
  course,
  enrollmentStatus,
  children,
}: PropsWithChildren<StatusRowProps>): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const courseStatus = course.published ? getCourseStatus(course, getToday()) : 'closed';

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
      <View
        accessible
        className={
          isStacked
            ? 'w-full flex-row flex-wrap items-center justify-between gap-x-3'
            : 'min-w-20 gap-0.5'
        }
      >
        <Text variant="caption" color="muted-foreground">
          {t(enrollmentStatus ? 'catalogue.detail.ownStatus' : 'catalogue.detail.enrollment')}
        </Text>
        {enrollmentStatus ? (
          <EnrollmentBadge status={enrollmentStatus} />
        ) : (
          <Text variant="subheading" color={COURSE_STATUS_COLORS[courseStatus]}>
            {t(`catalogue.detail.status.${courseStatus}`)}
          </Text>
        )}
      </View>
      <View className="shrink grow">{children}</View>
    </View>
  );
}
