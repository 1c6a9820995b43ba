import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import type { Course } from '@/services/generated/api';
import { TONES } from '@/theme/tones';

/** Explains to a visitor who pressed "Apply to enroll" why registration comes first. */
export function ChosenCourse({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const { color, backgroundClass } = TONES[course.discipline];

  return (
    <View
      accessible
      className={mergeClasses('flex-row items-center gap-3 rounded-input p-2', backgroundClass)}
    >
      <CourseCover course={course} className="h-14 w-[72px] rounded-tile" />
      <View className="flex-1">
        <Text variant="caption" color={color} className="font-semibold">
          {t('auth.registerToApply')}
        </Text>
        <Text variant="subheading" numberOfLines={2}>
          {course.title}
        </Text>
      </View>
    </View>
  );
}
