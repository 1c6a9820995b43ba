import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { useReadState } from '@/queries/notifications/read-state';
import type { DashboardEnrollment } from '@/services/generated/api';

/** Explains why a course has left the dashboard, until the student dismisses it. */
export function WithdrawalNotice({
  enrollment,
}: {
  enrollment: DashboardEnrollment;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isUnread, markRead } = useReadState(enrollment.id);
  const { course, withdrawnByStaffAt } = enrollment;
  if (!withdrawnByStaffAt || !isUnread) return null;

  return (
    <Card className="gap-1.5 border-0 bg-warning-subtle pl-5">
      <View className="flex-row items-start">
        <View className="flex-1 gap-0.5">
          <Text variant="overline" color="warning">
            {t('dashboard.withdrawnOn', { date: formatDate(withdrawnByStaffAt) })}
          </Text>
          <Text role="heading" variant="subheading" numberOfLines={3}>
            {course.title}
          </Text>
        </View>
        <View className="-mr-2 -mt-2">
          <IconButton variant="plain" icon={X} label={t('common.dismiss')} onPress={markRead} />
        </View>
      </View>
      <Text variant="caption">{t('dashboard.withdrawnByStaff')}</Text>
    </Card>
  );
}
