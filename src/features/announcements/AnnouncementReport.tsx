import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import { useRecipients } from '@/queries/announcements/announcements';
import type { Announcement } from '@/services/generated/api';
import { AnnouncementActions } from './AnnouncementActions';
import { SentAnnouncement } from './SentAnnouncement';

interface AnnouncementReportProps {
  announcement: Announcement;
  onRefresh(): Promise<unknown>;
}

/** An announcement's screen for staff, with those who have not seen it first. */
export function AnnouncementReport({
  announcement,
  onRefresh,
}: AnnouncementReportProps): ReactElement {
  const { t } = useTranslation();
  const { data: recipients, error, refetch } = useRecipients(announcement.id);
  const rows = partition(recipients ?? [], ({ isSeen }) => !isSeen).flatMap((group) =>
    group.map((recipient, index) => ({ ...recipient, index, groupSize: group.length })),
  );
  const refreshReport = (): Promise<unknown> => Promise.all([onRefresh(), refetch()]);

  return (
    <Screen>
      <ScreenHeader
        title={t('announcements.announcement')}
        subtitle={announcement.courseTitle}
        actions={<AnnouncementActions announcement={announcement} />}
      />
      <ScreenList
        onRefresh={refreshReport}
        data={rows}
        keyExtractor={({ enrollmentId }) => enrollmentId}
        renderItem={({ item }) => (
          <>
            {item.index === 0 && (
              <Text
                role="heading"
                variant="overline"
                color="muted-foreground"
                className="px-1 pb-2 pt-5"
              >
                {joinDetails([
                  t(item.isSeen ? 'announcements.seen' : 'announcements.notSeen'),
                  String(item.groupSize),
                ])}
              </Text>
            )}
            <ListGroupItem index={item.index} itemCount={item.groupSize}>
              <ListRow title={item.fullName} leading={<Avatar person={item} size={36} />} />
            </ListGroupItem>
          </>
        )}
      >
        {recipients && <SyncBanner hasRefreshError={error !== null} onRetry={refreshReport} />}
        <SentAnnouncement announcement={announcement} />
        {!recipients &&
          (error ? (
            <ErrorNotice error={error} onRetry={refreshReport} />
          ) : (
            <SkeletonRows rowCount={4} />
          ))}
      </ScreenList>
    </Screen>
  );
}
