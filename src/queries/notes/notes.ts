import { createQueryKey } from '@/offline/cache/query-key';
import type { Note } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { MAX_NOTE_PAGE_SIZE } from '@server/features/notes/notes.rules';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery, type SavedQueryOptions } from '../core/use-saved-query';
import { useAccessibleRecords } from '../courses/use-accessible-records';

export const NOTES_KEY = createQueryKey<Note[]>('notes');

export function getNotesOptions({ api, account }: Session): SavedQueryOptions<Note[]> {
  return {
    queryKey: NOTES_KEY,
    queryFn: () =>
      fetchAllPages(({ cursor }) =>
        api.GET('/notes', { params: { query: { cursor, limit: MAX_NOTE_PAGE_SIZE } } }),
      ),
    enabled: account?.role === 'student',
  };
}

/** The student's notes in the courses that they can open, unordered. Has no data for staff. */
export function useNotes(isEnabled = true): SavedQuery<Note[]> {
  const options = getNotesOptions(useSession());
  return useAccessibleRecords(useSavedQuery({ ...options, enabled: isEnabled && options.enabled }));
}
