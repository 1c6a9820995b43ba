import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ApplicationNotice } from '@/components/ApplicationNotice';
import { CourseCover } from '@/components/CourseCover';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import { useApplication } from '@/queries/enrollments/applications';
import type { Course } from '@/services/generated/api';

interface ApplicationCardProps {
  course: Course;
  onDismiss(): void;
}

export function ApplicationCard({ course, onDismiss }: ApplicationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const application = useApplication(course);

  return (
    <Card className="p-0">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
        className="active:opacity-60"
      >
        <CourseCover course={course} className="h-32 w-full rounded-t-[27px]" />
        <View className="gap-0.5 px-4 pt-3.5">
          <Text variant="overline" color="primary">
            {t('dashboard.finishApplying')}
          </Text>
          <Text variant="heading" numberOfLines={3}>
            {course.title}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {joinDetails([
              t('dashboard.intakeOn', { date: formatDate(course.intakeDate) }),
              t('catalogue.seatsLeft', { count: course.seatsLeft }),
            ])}
          </Text>
        </View>
      </Pressable>
      <View className="gap-3 p-4">
        <ApplicationNotice course={course} application={application} />
        <Button
          label={t('catalogue.detail.apply')}
          isLoading={application.isPending}
          isDisabled={!isOnline}
          onPress={application.run}
        />
      </View>
      <View className="absolute right-3 top-3">
        <IconButton variant="glass" icon={X} label={t('common.dismiss')} onPress={onDismiss} />
      </View>
    </Card>
  );
}
