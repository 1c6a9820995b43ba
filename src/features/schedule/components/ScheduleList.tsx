import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList } from '@/components/layout/ScreenList';
import { RemindersRow } from '@/components/reminders/RemindersRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useReminders } from '../hooks/use-reminders';
import type { ScheduleEntry } from '../schedule-entries';
import { listDayRows, listStatusRows, type ScheduleRow } from '../schedule-rows';
import { DoneToggle } from './DoneToggle';
import { EntryRow } from './EntryRow';

interface ScheduleListProps {
  query: SavedQuery<ScheduleEntry[]>;
  selectedDate: string | undefined;
  /** Content above the rows. */
  children: ReactNode;
}

export function ScheduleList({ query, selectedDate, children }: ScheduleListProps): ReactElement {
  const { t } = useTranslation();
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const reminderIds = new Set(useReminders(query.data)?.map(({ id }) => id));
  const entries = query.data ?? [];
  const rows = selectedDate
    ? listDayRows(entries, selectedDate)
    : listStatusRows(entries, isDoneExpanded);

  function renderRow({ item: row }: { item: ScheduleRow }): ReactElement {
    switch (row.type) {
      case 'entry':
        return <EntryRow row={row} hasReminder={reminderIds.has(row.entry.id)} />;
      case 'heading':
        return (
          <Text
            role="heading"
            variant="overline"
            color={row.name === 'overdue' ? 'danger' : 'muted-foreground'}
            className="pt-[18px]"
          >
            {t(`schedule.sections.${row.name}`)}
          </Text>
        );
      case 'doneToggle':
        return (
          <DoneToggle
            doneCount={row.doneCount}
            isExpanded={isDoneExpanded}
            onChange={setIsDoneExpanded}
          />
        );
    }
  }

  // Rows have no keys, so that a screen reader finds them in order after the day changes.
  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      onRefresh={query.refetch}
      ListFooterComponentStyle={{ paddingTop: 16 }}
      ListFooterComponent={
        query.data && (
          <ListGroup>
            <RemindersRow />
          </ListGroup>
        )
      }
    >
      {children}
    </ScreenList>
  );
}
