import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENROLLMENT_STATUS_COLORS } from '@/components/course-colors';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getToday } from '@/lib/dates';
import { useSession } from '@/providers/session-context';
import type { Course, EnrollmentStatus } from '@/services/generated/api';
import type { ColorName } from '@/theme/colors';
import { getCourseStatus } from '@server/features/courses/courses.rules';

const COURSE_STATUS_COLORS = { open: 'primary', started: 'warning', full: 'danger' } as const;

interface StatusLabelProps {
  label: string;
  value: string;
  color: ColorName;
}

function StatusLabel({ label, value, color }: StatusLabelProps): ReactElement {
  return (
    <View accessible className="min-w-20 pr-2">
      <Text variant="caption" color="muted-foreground">
        {label}
      </Text>
      <Text variant="subheading" color={color}>
        {value}
      </Text>
    </View>
  );
}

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
      {enrollmentStatus ? (
        <StatusLabel
          label={t('catalogue.detail.ownStatus')}
          value={t(`common.enrollmentStatus.${enrollmentStatus}`)}
          color={ENROLLMENT_STATUS_COLORS[enrollmentStatus]}
        />
      ) : (
        <StatusLabel
          label={t('catalogue.detail.enrollment')}
          value={t(`catalogue.detail.status.${courseStatus}`)}
          color={COURSE_STATUS_COLORS[courseStatus]}
        />
      )}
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
