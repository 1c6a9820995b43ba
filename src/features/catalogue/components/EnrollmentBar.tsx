import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EnrollmentBadge } from '@/components/EnrollmentBadge';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getToday } from '@/lib/dates';
import { useSession } from '@/providers/session-context';
import type { Course, EnrollmentStatus } from '@/services/generated/api';
import { getCourseStatus } from '@server/features/courses/courses.rules';

const COURSE_STATUS_COLORS = { open: 'primary', started: 'warning', full: 'danger' } as const;

interface EnrollmentBarProps {
  course: Course;
  enrollmentStatus: EnrollmentStatus | undefined;
  hasAccess: boolean;
}

export function EnrollmentBar({
  course,
  enrollmentStatus,
  hasAccess,
}: EnrollmentBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  const courseStatus = getCourseStatus(course, getToday());

  return (
    <BottomBar className="flex-row flex-wrap items-center">
      <View accessible className="min-w-20 gap-0.5">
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
      {!account && (
        <Button
          className="shrink grow"
          label={t('catalogue.detail.apply')}
          onPress={() => navigation.navigate('Register')}
        />
      )}
      {hasAccess && (
        <Button
          className="shrink grow"
          label={t('catalogue.detail.openCourse')}
          onPress={() => navigation.navigate('CourseOutline', { courseId: course.id })}
        />
      )}
    </BottomBar>
  );
}
