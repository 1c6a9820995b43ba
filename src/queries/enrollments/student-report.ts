import { getToday } from '@/lib/dates';
import { createQueryKey, type TypedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { StudentReport } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useSavedQuery, type SavedQuery } from '../core/use-saved-query';

export const STUDENT_REPORTS_KEY = createQueryKey<StudentReport>('student-report');

export function getStudentReportKey(enrollmentId: string): TypedKey<StudentReport> {
  return createQueryKey(...STUDENT_REPORTS_KEY, enrollmentId);
}

export function useStudentReport(id: string, isEnabled = true): SavedQuery<StudentReport> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: getStudentReportKey(id),
    queryFn() {
      const params = { path: { id }, query: { today: getToday() } };
      return readData(api.GET('/enrollments/{id}/report', { params }));
    },
    enabled: isEnabled,
  });
}
