import { useMemo } from 'react';
import { useDashboard } from '@/queries/dashboard';
import type { SavedQuery } from '@/queries/use-saved-query';
import { selectScheduleEntries, type ScheduleEntry } from '../schedule-entries';

export function useSchedule(): SavedQuery<ScheduleEntry[]> {
  const { data, ...query } = useDashboard();
  return { ...query, data: useMemo(() => data && selectScheduleEntries(data), [data]) };
}
