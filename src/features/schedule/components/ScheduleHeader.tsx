import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatDayName } from '../calendar-days';
import { WeekStrip, type WeekStripProps } from './WeekStrip';

export function ScheduleHeader({ entries, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <WeekStrip entries={entries} selectedDate={selectedDate} onSelect={onSelect} />
      {selectedDate && (
        <SectionHeader
          title={formatDayName(selectedDate)}
          action={{ label: t('schedule.showAll'), onPress: () => onSelect(undefined) }}
        />
      )}
      {selectedDate && entries.every(({ dueDate }) => dueDate !== selectedDate) && (
        <Notice tone="neutral" icon={CalendarCheck} message={t('schedule.nothingDue')} />
      )}
      {!selectedDate && entries.every((entry) => entry.completedAt) && (
        <Message
          icon={CalendarCheck}
          title={t('schedule.allDoneTitle')}
          description={t('schedule.allDoneDescription')}
          className="px-3 py-8"
        />
      )}
    </>
  );
}
