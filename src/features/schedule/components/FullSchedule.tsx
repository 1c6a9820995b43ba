import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMilestoneStatus, type MilestoneStatus } from '@/components/milestones/milestone-status';
import { Message } from '@/components/ui/Message';
import type { ScheduleEntry } from '../schedule-entries';
import { DoneSection } from './DoneSection';
import { EntrySection } from './EntrySection';

export function FullSchedule({ entries }: { entries: ScheduleEntry[] }): ReactElement {
  const { t } = useTranslation();
  const filterByStatus = (status: MilestoneStatus): ScheduleEntry[] =>
    entries.filter((entry) => getMilestoneStatus(entry) === status);

  return (
    <>
      <EntrySection
        title={t('schedule.sections.overdue')}
        titleColor="danger"
        entries={filterByStatus('overdue')}
      />
      <EntrySection title={t('schedule.sections.soon')} entries={filterByStatus('soon')} />
      <EntrySection title={t('schedule.sections.later')} entries={filterByStatus('later')} />
      {entries.every((entry) => entry.completedAt) && (
        <Message
          icon={CalendarCheck}
          title={t('schedule.allDoneTitle')}
          description={t('schedule.allDoneDescription')}
          className="px-3 py-8"
        />
      )}
      <DoneSection entries={filterByStatus('done')} />
    </>
  );
}
