import { useMemo } from 'react';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useDashboard } from '@/queries/dashboard/dashboard';
import { selectScheduleEntries, type ScheduleEntry } from '../schedule-entries';

export function useSchedule(): SavedQuery<ScheduleEntry[]> {
  const { data, ...query } = useDashboard();
  return { ...query, data: useMemo(() => data && selectScheduleEntries(data), [data]) };
}
