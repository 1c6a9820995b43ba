import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { Course } from '@/services/generated/api';

export function CourseRow({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: courseId, published, seatsTaken, seatLimit } = course;

  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      onPress={() => navigation.navigate('CourseEditor', { courseId })}
    >
      <CourseCover
        course={course}
        className="aspect-square w-1/4 max-w-20 self-start rounded-thumbnail"
      />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" numberOfLines={3}>
          {course.title}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {joinDetails([
            t('staff.console.moduleCount', { count: course.moduleCount }),
            t('staff.console.seats', { seatsTaken, seatLimit }),
          ])}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge
            tone={published ? 'primary' : 'neutral'}
            label={t(published ? 'staff.published' : 'staff.draft')}
          />
          <Text variant="caption" color="muted-foreground">
            {t('staff.console.intake', { date: formatDate(course.intakeDate) })}
          </Text>
          <SyncMark recordId={courseId} />
        </View>
      </View>
    </Card>
  );
}
