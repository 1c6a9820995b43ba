import { createQueryKey, type TypedKey } from '@/offline/cache/query-key';
import { readData } from '@/services/api-client';
import type { Announcement, AnnouncementRecipient } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { fetchAllPages } from '../core/fetch-all-pages';
import { useSavedQuery, type SavedQuery, type SavedQueryOptions } from '../core/use-saved-query';
import { useAccessibleRecords } from '../courses/use-accessible-records';

export const RECEIVED_ANNOUNCEMENTS_KEY = createQueryKey<Announcement[]>('received-announcements');

export function getSentAnnouncementsKey(courseId: string): TypedKey<Announcement[]> {
  return createQueryKey('sent-announcements', courseId);
}

export function getRecipientsKey(announcementId: string): TypedKey<AnnouncementRecipient[]> {
  return createQueryKey('announcement-recipients', announcementId);
}

export function getReceivedAnnouncementsOptions({
  api,
  account,
}: Session): SavedQueryOptions<Announcement[]> {
  return {
    queryKey: RECEIVED_ANNOUNCEMENTS_KEY,
    queryFn: () => fetchAllPages((query) => api.GET('/announcements', { params: { query } })),
    enabled: account?.role === 'student',
  };
}

function getSentAnnouncementsOptions(
  { api }: Session,
  id: string,
): SavedQueryOptions<Announcement[]> {
  return {
    queryKey: getSentAnnouncementsKey(id),
    queryFn: () =>
      fetchAllPages((query) =>
        api.GET('/courses/{id}/announcements', { params: { path: { id }, query } }),
      ),
  };
}

/** Newest first, for a student or for staff. */
export function useCourseAnnouncements(
  courseId: string,
  overrides?: Pick<SavedQueryOptions<Announcement[]>, 'refetchOnMount'>,
): SavedQuery<Announcement[]> {
  const session = useSession();
  const options =
    session.account?.role === 'staff'
      ? getSentAnnouncementsOptions(session, courseId)
      : getReceivedAnnouncementsOptions(session);
  const query = useAccessibleRecords(useSavedQuery({ ...options, ...overrides }));
  return { ...query, data: query.data?.filter((item) => item.courseId === courseId).reverse() };
}

/** `data` is null when the announcement is deleted or no longer readable. */
export function useAnnouncement(courseId: string, id: string): SavedQuery<Announcement | null> {
  // A notification can be newer than the list.
  const query = useCourseAnnouncements(courseId, { refetchOnMount: 'always' });
  const isCurrent = query.data !== undefined && !query.isFetching && !query.error;
  return {
    ...query,
    data: query.data?.find((item) => item.id === id) ?? (isCurrent ? null : undefined),
  };
}

export function useRecipients(id: string): SavedQuery<AnnouncementRecipient[]> {
  const { api } = useSession();
  return useSavedQuery({
    queryKey: getRecipientsKey(id),
    async queryFn() {
      const params = { path: { id } };
      return (await readData(api.GET('/announcements/{id}/recipients', { params }))).items;
    },
    refetchOnMount: 'always',
  });
}
