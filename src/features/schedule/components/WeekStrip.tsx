import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getToday } from '@/lib/dates';
import { addCalendarDays } from '../calendar-days';
import type { ScheduleEntry } from '../schedule-entries';
import { DayButton } from './DayButton';

const DAY_COUNT = 7;

export interface WeekStripProps {
  entries: ScheduleEntry[];
  selectedDate: string | undefined;
  /** Pressing the selected day again passes undefined. */
  onSelect(date: string | undefined): void;
}

/** The seven days from today. On a narrow phone their touch targets extend into the padding. */
export function WeekStrip({ entries, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const today = getToday();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(today, index));
  const openEntries = entries.filter((entry) => !entry.completedAt);

  return (
    <View className="-mx-5 flex-row justify-center px-[17px]">
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          dueCount={openEntries.filter(({ dueDate }) => dueDate === date).length}
          isHighlighted={date === (selectedDate ?? today)}
          isExpanded={date === selectedDate}
          onPress={() => onSelect(date === selectedDate ? undefined : date)}
        />
      ))}
    </View>
  );
}
