import { useSession } from '@/providers/session-context';
import { readData, type ApiClient } from '@/services/api-client';
import type { Course } from '@/services/generated/api';
import { useSavedQuery, type SavedQuery } from './use-saved-query';

export const STAFF_COURSES_KEY = ['staff-courses'];

const PAGE_SIZE = 100;

async function fetchCourses(api: ApiClient, cursor?: string): Promise<Course[]> {
  const query = { visibility: 'all', cursor, limit: PAGE_SIZE } as const;
  const { items, nextCursor } = await readData(api.GET('/courses', { params: { query } }));
  return nextCursor ? [...items, ...(await fetchCourses(api, nextCursor))] : items;
}

/** Every course by title, drafts included. All pages are saved, so that search works offline. */
export function useStaffCourses(): SavedQuery<Course[]> {
  const { api } = useSession();
  return useSavedQuery({ queryKey: STAFF_COURSES_KEY, queryFn: () => fetchCourses(api) });
}
