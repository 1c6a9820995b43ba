import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { DASHBOARD_KEY, useDashboard } from '@/queries/dashboard/dashboard';

/** Makes a refresh of `query` also refresh the dashboard, which holds the student's own statuses. */
export function useEnrollmentRefresh<Query extends SavedQuery<unknown>>(query: Query): Query {
  const queryClient = useQueryClient();
  useFocusEffect(useDashboard().refetchIfStale);
  return {
    ...query,
    // Unlike the dashboard's `refetch`, `refetchQueries` skips it for visitors and staff.
    refetch: () =>
      Promise.all([query.refetch(), queryClient.refetchQueries({ queryKey: DASHBOARD_KEY })]),
  };
}
