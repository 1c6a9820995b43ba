import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { DateTile } from '@/components/milestones/DateTile';
import { describeDueDate, getMilestoneStatus } from '@/components/milestones/milestone-status';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { getToday } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { Dashboard, StudentMilestone } from '@/services/generated/api';
import { selectNextMilestone } from '@server/features/milestones/milestones.rules';
import { findEnrollment } from '../dashboard-selectors';

function OverdueRow({ count, onPress }: { count: number; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 py-2 pl-3 pr-4 active:opacity-60"
    >
      <View className="w-[52px] items-center">
        <Icon icon={CircleAlert} size={18} color="danger" />
      </View>
      <Text variant="caption" color="danger" className="flex-1 font-semibold">
        {t('dashboard.overdueCount', { count })}
      </Text>
      <Icon icon={ChevronRight} size={18} color="muted-foreground" />
    </Pressable>
  );
}

export function NextMilestoneCard({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { milestones } = dashboard;
  const { nextMilestone, overdueCount } = selectNextMilestone(milestones, getToday());
  if (!nextMilestone) return null;

  const firstOverdue = milestones.find((milestone) => getMilestoneStatus(milestone) === 'overdue');
  const isOverdue = nextMilestone === firstOverdue;
  const hasOtherOverdue = overdueCount > (isOverdue ? 1 : 0);
  const tone = isOverdue ? 'danger' : 'warning';

  function openMilestone({ courseId, moduleId }: StudentMilestone): void {
    if (moduleId) navigation.navigate('Module', { courseId, moduleId });
    else navigation.navigate('CourseOutline', { courseId, section: 'milestones' });
  }

  return (
    <ListGroup>
      <Pressable
        role="button"
        onPress={() => openMilestone(nextMilestone)}
        className="flex-row items-center gap-3 py-3 pl-3 pr-4 active:opacity-60"
      >
        <DateTile date={nextMilestone.dueDate} tone={tone} />
        <View className="flex-1">
          <Text variant="overline" color={tone}>
            {joinDetails([
              t(isOverdue ? 'learning.milestone.overdue' : 'dashboard.nextMilestone'),
              describeDueDate(nextMilestone.dueDate),
            ])}
          </Text>
          <Text variant="subheading" numberOfLines={2}>
            {nextMilestone.title}
          </Text>
          <Text variant="caption" color="muted-foreground" numberOfLines={1}>
            {findEnrollment(dashboard, nextMilestone.courseId)?.course.title}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      </Pressable>
      {firstOverdue && hasOtherOverdue && (
        <OverdueRow count={overdueCount} onPress={() => openMilestone(firstOverdue)} />
      )}
    </ListGroup>
  );
}
