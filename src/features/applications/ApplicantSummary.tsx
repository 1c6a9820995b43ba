import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { StaffEnrollment, User } from '@/services/generated/api';

export interface ApplicationProps {
  application: StaffEnrollment;
  student: User;
}

export function ApplicantSummary({
  application: { course, appliedAt },
  student,
}: ApplicationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-start gap-3">
      <View>
        <Avatar person={student} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="subheading" className="min-w-0 shrink">
            {student.fullName}
          </Text>
          {course.seatsLeft === 0 ? (
            <Badge tone="danger" label={t('roster.applications.full')} />
          ) : (
            <Badge
              tone="primary"
              label={t('roster.applications.seatsLeft', { count: course.seatsLeft })}
            />
          )}
        </View>
        <Text variant="caption" numberOfLines={3}>
          {course.title}
        </Text>
        <Text variant="caption" color="muted-foreground">
          {joinDetails([
            t('staff.console.intake', { date: formatDate(course.intakeDate) }),
            t('roster.applications.appliedOn', { date: formatDate(appliedAt) }),
          ])}
        </Text>
      </View>
    </View>
  );
}
