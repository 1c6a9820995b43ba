import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useIsStaff } from '@/hooks/use-role';
import { useAnnouncement } from '@/queries/announcements/announcements';
import { AnnouncementReport } from './AnnouncementReport';
import { ReceivedAnnouncement } from './ReceivedAnnouncement';

type AnnouncementScreenProps = StaticScreenProps<{ courseId: string; announcementId: string }>;

export function AnnouncementScreen({ route }: AnnouncementScreenProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, announcementId } = route.params;
  const navigation = useNavigation();
  const isStaff = useIsStaff();
  const query = useAnnouncement(courseId, announcementId);
  if (isStaff && query.data)
    return <AnnouncementReport announcement={query.data} onRefresh={query.refetch} />;

  return (
    <QueryScreen
      title={t('announcements.announcement')}
      subtitle={query.data?.courseTitle}
      query={query}
      skeleton={<SkeletonRows rowCount={2} />}
      errorTitle={t('announcements.errorTitle')}
    >
      {(announcement) =>
        announcement ? (
          <>
            <ReceivedAnnouncement announcement={announcement} />
            <TextButton
              label={t('announcements.seeAll')}
              onPress={() =>
                navigation.dispatch(StackActions.replace('Announcements', { courseId }))
              }
              className="self-center"
            />
          </>
        ) : (
          <EmptyState
            icon={MegaphoneOff}
            tone="neutral"
            title={t('announcements.goneTitle')}
            description={t('announcements.goneDescription')}
          />
        )
      }
    </QueryScreen>
  );
}
