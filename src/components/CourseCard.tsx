import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getToday } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { Course, EnrollmentStatus } from '@/services/generated/api';
import { hasCourseEnded } from '@server/features/courses/courses.rules';
import { CourseCover } from './CourseCover';
import { DisciplineBadge } from './DisciplineBadge';
import { EnrollmentBadge } from './EnrollmentBadge';
import { getSeatsColor } from './seats-color';
import { Card } from './ui/Card';
import { Text } from './ui/Text';

interface CourseCardProps {
  course: Course;
  enrollmentStatus?: EnrollmentStatus;
}

/** Opens the course's detail screen. */
export const CourseCard = memo(function CourseCard({
  course,
  enrollmentStatus,
}: CourseCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEnded = hasCourseEnded(course, getToday());

  return (
    <Card
      className="p-0"
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    >
      <CourseCover course={course} className="aspect-[2] w-full rounded-t-[27px]" />
      <View className="gap-1 px-4 pb-4 pt-3.5">
        <Text variant="heading" numberOfLines={3} className="text-[1.125rem] leading-[1.5rem]">
          {course.title}
        </Text>
        <View className="flex-row flex-wrap gap-x-3 gap-y-1">
          <Text variant="caption" color="muted-foreground" className="shrink grow">
            {joinDetails([
              t(`common.level.${course.level}`),
              t('catalogue.weeks', { count: course.durationWeeks }),
            ])}
          </Text>
          <Text
            variant="caption"
            color={hasEnded ? 'muted-foreground' : getSeatsColor(course.seatsLeft)}
            className="font-semibold"
          >
            {hasEnded
              ? t('catalogue.detail.status.ended')
              : t('catalogue.seatsLeft', { count: course.seatsLeft })}
          </Text>
        </View>
      </View>
      {/* Last, so that a screen reader starts with the title. */}
      <View className="absolute inset-x-3.5 top-3.5 flex-row flex-wrap justify-between gap-1.5">
        <DisciplineBadge discipline={course.discipline} />
        {enrollmentStatus && <EnrollmentBadge status={enrollmentStatus} />}
      </View>
    </Card>
  );
});
