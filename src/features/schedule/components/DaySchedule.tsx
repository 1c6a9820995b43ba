import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatDayName } from '../calendar-days';
import type { ScheduleEntry } from '../schedule-entries';
import { EntryList } from './EntryList';
import { EntrySection } from './EntrySection';

interface DayScheduleProps {
  entries: ScheduleEntry[];
  date: string;
  onShowAll(): void;
}

/** The milestones of one day, then those of the next day on which one is open. */
export function DaySchedule({ entries, date, onShowAll }: DayScheduleProps): ReactElement {
  const { t } = useTranslation();
  const dayEntries = entries.filter(({ dueDate }) => dueDate === date);
  const laterEntries = entries.filter(({ dueDate, completedAt }) => dueDate > date && !completedAt);

  return (
    <>
      <SectionHeader
        title={formatDayName(date)}
        action={{ label: t('schedule.showAll'), onPress: onShowAll }}
      />
      {dayEntries.length > 0 ? (
        <EntryList entries={dayEntries} />
      ) : (
        <Notice tone="neutral" icon={CalendarCheck} message={t('schedule.nothingDue')} />
      )}
      <EntrySection
        title={t('schedule.nextDue')}
        entries={laterEntries.filter(({ dueDate }) => dueDate === laterEntries[0]?.dueDate)}
      />
    </>
  );
}
