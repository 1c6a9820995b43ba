import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface ScheduleRowProps {
  openCount: number;
  overdueCount: number;
}

export function ScheduleRow({ openCount, overdueCount }: ScheduleRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOverdue = overdueCount > 0;
  const color = hasOverdue ? 'danger' : 'muted-foreground';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Schedule')}
      className="min-h-11 flex-row items-center gap-3 py-2 pl-3 pr-5 active:opacity-60"
    >
      <View className="w-[52px] items-center">
        <Icon icon={hasOverdue ? CircleAlert : CalendarDays} size={18} color={color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" color={color} className="shrink font-semibold">
          {hasOverdue
            ? t('dashboard.overdueCount', { count: overdueCount })
            : t('dashboard.upcomingCount', { count: openCount })}
        </Text>
        <Text variant="control" color="primary">
          {t('schedule.title')}
        </Text>
      </View>
    </Pressable>
  );
}
