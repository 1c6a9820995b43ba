import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { SyncMark } from '@/components/sync/SyncMark';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/use-today';
import { joinDetails } from '@/lib/join-details';
import type { TutoredCourse } from '@/services/generated/api';
import { calculateCourseWeek } from '@server/features/courses/courses.rules';
import { describeDay } from './describe-day';

export function TutoredCourseCard({ course }: { course: TutoredCourse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: courseId, durationWeeks, nextMilestone } = course;
  const week = Math.min(calculateCourseWeek(course.intakeDate, useToday()), durationWeeks);
  const hasStarted = week >= 1;
  const weekText = hasStarted
    ? t('today.courses.week', { week, durationWeeks })
    : t('today.courses.starts', { day: describeDay(course.intakeDate) });

  return (
    <Card
      className="flex-row items-center gap-3 p-3 pr-4"
      onPress={() => navigation.navigate('CourseEditor', { courseId })}
    >
      <CourseCover course={course} className="h-16 w-16 rounded-thumbnail" />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" numberOfLines={3}>
          {course.title}
        </Text>
        <Text variant="caption" color="muted-foreground" numberOfLines={3}>
          {joinDetails([
            !course.published && t('staff.draft'),
            weekText,
            hasStarted && nextMilestone
              ? t('today.courses.nextMilestone', {
                  title: nextMilestone.title,
                  day: describeDay(nextMilestone.dueDate),
                })
              : t('today.courses.studentCount', { count: course.seatsTaken }),
          ])}
        </Text>
        {hasStarted && (
          <View aria-hidden className="mt-1">
            <ProgressBar percent={Math.round((week * 100) / durationWeeks)} label={weekText} />
          </View>
        )}
        <SyncMark recordId={courseId} className="mt-1" />
      </View>
    </Card>
  );
}
