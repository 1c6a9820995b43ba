import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { GradeGroup } from '@/components/grades/GradeGroup';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { CourseGrades } from '../group-grades';

export function CourseGradeSection({ enrollment, records }: CourseGrades): ReactElement {
  const { t } = useTranslation();
  const { course, status } = enrollment;

  return (
    <View className="mt-3 gap-3">
      <View className="flex-row items-center gap-3">
        <CourseCover course={course} className="h-12 w-12 rounded-tile" />
        <View className="flex-1">
          <Text role="heading" variant="subheading" numberOfLines={3}>
            {course.title}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {joinDetails([
              t('dashboard.allGrades.gradeCount', { count: records.length }),
              status !== 'active' && t(`common.enrollmentStatus.${status}`),
            ])}
          </Text>
        </View>
      </View>
      <GradeGroup records={records} />
    </View>
  );
}
