import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsStudent } from '@/hooks/use-role';
import { hasCurrentCopy } from '@/offline/downloads/download';
import { sortBySequence } from '@/offline/sequence';
import { COURSE_CONTENT_KEY } from '@/queries/courses/course-content';
import { useDownloads } from '@/queries/downloads/downloads';
import { DownloadedCourseRow } from './components/DownloadedCourseRow';
import { StorageCard } from './components/StorageCard';
import { TransferSection } from './components/TransferSection';

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const coursesTab = useIsStudent() ? 'Home' : 'Courses';
  const downloads = sortBySequence(useDownloads());
  const transfers = downloads.filter(
    (download) => download.status !== 'idle' || !hasCurrentCopy(download, download),
  );
  const courseIds = new Set(
    downloads.filter(({ savedFile }) => savedFile).map(({ courseId }) => courseId),
  );

  return (
    <Screen>
      <ScreenHeader title={t('downloads.title')} subtitle={t('downloads.subtitle')} />
      <ScreenScrollView
        onRefresh={() => queryClient.invalidateQueries({ queryKey: COURSE_CONTENT_KEY })}
      >
        <StorageCard />
        {transfers.length > 0 && <TransferSection transfers={transfers} />}
        {courseIds.size > 0 && (
          <>
            <SectionHeader title={t('downloads.onThisPhone')} />
            <ListGroup>
              {[...courseIds].map((courseId) => (
                <DownloadedCourseRow key={courseId} courseId={courseId} />
              ))}
            </ListGroup>
          </>
        )}
        {downloads.length === 0 && (
          <EmptyState
            illustration={<ArtworkFan set="courses" cardWidth={96} />}
            title={t('downloads.emptyTitle')}
            description={t('downloads.emptyDescription')}
            action={{
              label: t('downloads.emptyAction'),
              onPress: () => navigation.navigate('Tabs', { screen: coursesTab }, { pop: true }),
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
