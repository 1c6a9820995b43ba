import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMilestoneStatus } from '@/components/milestones/milestone-status';
import { MilestoneRow } from '@/components/milestones/MilestoneRow';
import { Icon } from '@/components/ui/Icon';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { GroupedEntry } from '../schedule-rows';

function ReminderCaption(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Bell} size={14} color="primary" />
      <Text variant="caption" color="primary" className="shrink">
        {t('schedule.reminders.scheduled')}
      </Text>
    </View>
  );
}

interface EntryRowProps {
  row: GroupedEntry;
  hasReminder: boolean;
}

export function EntryRow({ row, hasReminder }: EntryRowProps): ReactElement {
  const { entry, index, itemCount } = row;
  const status = getMilestoneStatus(entry);
  return (
    <View className={index === 0 ? 'pt-3' : 'pt-0'}>
      <ListGroupItem index={index} itemCount={itemCount}>
        <MilestoneRow milestone={entry} status={status} subtitle={entry.courseTitle}>
          {status === 'soon' && hasReminder && <ReminderCaption />}
        </MilestoneRow>
      </ListGroupItem>
    </View>
  );
}
