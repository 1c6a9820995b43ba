import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DateTile } from '@/components/milestones/DateTile';
import { describeDueDate, getMilestoneStatus } from '@/components/milestones/milestone-status';
import { useOpenMilestone } from '@/components/milestones/use-open-milestone';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { StudentMilestone } from '@/services/generated/api';

interface NextMilestoneRowProps {
  milestone: StudentMilestone;
  courseTitle: string | undefined;
}

export function NextMilestoneRow({ milestone, courseTitle }: NextMilestoneRowProps): ReactElement {
  const { t } = useTranslation();
  const openMilestone = useOpenMilestone();
  const isOverdue = getMilestoneStatus(milestone) === 'overdue';
  const tone = isOverdue ? 'danger' : 'warning';

  return (
    <Pressable
      role="button"
      onPress={() => openMilestone(milestone)}
      className="flex-row items-center gap-3 py-3 pl-3 pr-4 active:opacity-60"
    >
      <DateTile date={milestone.dueDate} tone={tone} />
      <View className="flex-1">
        <Text variant="overline" color={tone}>
          {joinDetails([
            t(isOverdue ? 'learning.milestone.overdue' : 'dashboard.nextMilestone'),
            describeDueDate(milestone.dueDate),
          ])}
        </Text>
        <Text variant="subheading" numberOfLines={3}>
          {milestone.title}
        </Text>
        <Text variant="caption" color="muted-foreground" numberOfLines={2}>
          {courseTitle}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Pressable>
  );
}
