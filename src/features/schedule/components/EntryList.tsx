import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMilestoneStatus } from '@/components/milestones/milestone-status';
import { MilestoneRow } from '@/components/milestones/MilestoneRow';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useReminders } from '../hooks/use-reminders';
import type { ScheduleEntry } from '../schedule-entries';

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

export function EntryList({ entries }: { entries: ScheduleEntry[] }): ReactElement {
  const reminderIds = new Set(useReminders(entries)?.map(({ id }) => id));
  return (
    <ListGroup>
      {entries.map((entry) => {
        const status = getMilestoneStatus(entry);
        return (
          <MilestoneRow
            key={entry.id}
            milestone={entry}
            status={status}
            subtitle={entry.courseTitle}
          >
            {status === 'soon' && reminderIds.has(entry.id) && <ReminderCaption />}
          </MilestoneRow>
        );
      })}
    </ListGroup>
  );
}
